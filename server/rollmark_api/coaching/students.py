"""A coach's student list, read with the same number of queries for any number of students."""

from datetime import UTC, date, datetime, time, timedelta

from sqlalchemy import func, select

from rollmark_api.coaching.schemas import Student
from rollmark_api.database import DatabaseSession
from rollmark_api.models import CoachLink, Plan, PlanItem, PracticeSession, User
from rollmark_api.permissions import LINK_IS_ACTIVE, require_coach_role
from rollmark_api.sessions.downloads import NEWEST_SESSION_FIRST, load_summaries

# Subqueries correlated with CoachLink.
LAST_SESSION_ID = (
    select(PracticeSession.id)
    .where(PracticeSession.golfer_id == CoachLink.golfer_id)
    .order_by(*NEWEST_SESSION_FIRST)
    .limit(1)
)
NEXT_DUE_DATE = (
    select(func.min(PlanItem.due_date))
    .join_from(PlanItem, Plan)
    .where(
        Plan.coach_id == CoachLink.coach_id,
        Plan.golfer_id == CoachLink.golfer_id,
        PlanItem.done.is_(False),
    )
)


def resolve_week_start(requested_start: datetime | date | None, now: datetime) -> datetime:
    """A date starts at midnight UTC. The default is the Monday of the week of `now`."""
    if isinstance(requested_start, datetime):
        return requested_start
    monday = now.date() - timedelta(days=now.weekday())
    return datetime.combine(requested_start or monday, time.min, UTC)


def list_students(
    db_session: DatabaseSession, coach_id: str, week_start: datetime
) -> list[Student]:
    require_coach_role(db_session, coach_id)
    week_session_count = select(func.count(PracticeSession.id)).where(
        PracticeSession.golfer_id == CoachLink.golfer_id, PracticeSession.started_at >= week_start
    )
    rows = db_session.execute(
        select(
            User.id,
            User.display_name,
            CoachLink.id.label("link_id"),
            CoachLink.created_at.label("linked_at"),
            LAST_SESSION_ID.label("last_session_id"),
            week_session_count.label("week_session_count"),
            NEXT_DUE_DATE.label("next_due_date"),
        )
        .join_from(CoachLink, User, User.id == CoachLink.golfer_id)
        .where(CoachLink.coach_id == coach_id, LINK_IS_ACTIVE)
        .order_by(CoachLink.created_at, CoachLink.id)
    ).all()
    session_ids = [row.last_session_id for row in rows if row.last_session_id is not None]
    sessions_by_id = {session.id: session for session in load_summaries(db_session, session_ids)}
    return [
        Student(**row._asdict(), last_session=sessions_by_id.get(row.last_session_id))
        for row in rows
    ]
