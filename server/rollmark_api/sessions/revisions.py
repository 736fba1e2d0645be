"""Each change to a golfer's sessions takes the next value of that golfer's revision counter.

A phone downloads the changes after the last revision that it has, so no clock is involved.
"""

from sqlalchemy import select

from rollmark_api.database import DatabaseSession
from rollmark_api.models import PracticeSession, User


def allocate_revision(golfer: User) -> int:
    """`golfer` must be loaded in the current write transaction, which excludes other writers."""
    golfer.last_revision += 1
    return golfer.last_revision


def mark_coach_run_sessions_changed(db_session: DatabaseSession, coach_id: str) -> None:
    """Make students' phones download again the sessions that show this coach's name."""
    query = (
        select(PracticeSession, User)
        .join(User, User.id == PracticeSession.golfer_id)
        .where(PracticeSession.run_by_id == coach_id, PracticeSession.golfer_id != coach_id)
    )
    for session, golfer in db_session.execute(query).all():
        session.revision = allocate_revision(golfer)
