"""Reads of sessions and putts. They select columns, because ORM objects take twice as long."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import and_, literal, select, tuple_, union_all

from rollmark_api import models
from rollmark_api.database import DatabaseSession
from rollmark_api.models import PracticeSession, SessionTombstone, User
from rollmark_api.permissions import (
    require_readable_session,
    require_readable_student,
    require_user,
)
from rollmark_api.sessions.cursors import (
    decode_history_cursor,
    decode_revision_cursor,
    encode_history_cursor,
    encode_revision_cursor,
)
from rollmark_api.sessions.schemas import (
    Putt,
    Session,
    SessionChangesPage,
    SessionWithPutts,
    StudentSessionsPage,
)

# At most 5,000 putts, so that a page arrives within the app's 10 s timeout on a slow link.
CHANGES_PAGE_SIZE = 25
HISTORY_PAGE_SIZE = 200

NEWEST_SESSION_FIRST = (PracticeSession.started_at.desc(), PracticeSession.id.desc())


def load_summaries(db_session: DatabaseSession, session_ids: Sequence[str]) -> list[Session]:
    """Return the sessions in the order of `session_ids`. The caller checks permissions."""
    is_run_by_coach = and_(
        User.id == PracticeSession.run_by_id, User.id != PracticeSession.golfer_id
    )
    rows = db_session.execute(
        select(
            PracticeSession.__table__,
            literal("saved").label("status"),
            User.display_name.label("run_by_display_name"),
        )
        .outerjoin(User, is_run_by_coach)
        .where(PracticeSession.id.in_(session_ids))
    )
    summaries_by_id = {row.id: Session.model_validate(row._asdict()) for row in rows}
    return [summaries_by_id[session_id] for session_id in session_ids]


def load_sessions_with_putts(
    db_session: DatabaseSession, session_ids: Sequence[str]
) -> list[SessionWithPutts]:
    rows = db_session.execute(
        select(models.Putt.__table__)
        .where(models.Putt.session_id.in_(session_ids))
        .order_by(models.Putt.session_id, models.Putt.seq)
    )
    putts_by_session_id: defaultdict[str, list[Putt]] = defaultdict(list)
    for row in rows:
        putts_by_session_id[row.session_id].append(Putt.model_validate(row._asdict()))
    return [
        SessionWithPutts(**summary.model_dump(), putts=putts_by_session_id[summary.id])
        for summary in load_summaries(db_session, session_ids)
    ]


def get_session(db_session: DatabaseSession, user_id: str, session_id: str) -> SessionWithPutts:
    require_readable_session(db_session, user_id, session_id)
    return load_sessions_with_putts(db_session, [session_id])[0]


def list_session_changes(
    db_session: DatabaseSession, golfer_id: str, cursor: str
) -> SessionChangesPage:
    golfer = require_user(db_session, golfer_id)
    cursor_revision = decode_revision_cursor(cursor, golfer.sync_generation)
    session_query = select(
        PracticeSession.revision, PracticeSession.id, literal(False).label("is_deleted")
    ).where(PracticeSession.golfer_id == golfer_id, PracticeSession.revision > cursor_revision)
    tombstone_query = select(
        SessionTombstone.revision, SessionTombstone.session_id, literal(True)
    ).where(SessionTombstone.golfer_id == golfer_id, SessionTombstone.revision > cursor_revision)
    query = union_all(session_query, tombstone_query).order_by("revision")
    rows = db_session.execute(query.limit(CHANGES_PAGE_SIZE + 1)).all()
    changes = rows[:CHANGES_PAGE_SIZE]

    stored_ids = [change.id for change in changes if not change.is_deleted]
    last_revision = changes[-1].revision if changes else cursor_revision
    return SessionChangesPage(
        sessions=load_sessions_with_putts(db_session, stored_ids),
        deleted_session_ids=[change.id for change in changes if change.is_deleted],
        next_cursor=encode_revision_cursor(last_revision, golfer.sync_generation),
        has_more=len(rows) > CHANGES_PAGE_SIZE,
    )


def list_student_sessions(
    db_session: DatabaseSession, coach_id: str, student_id: str, cursor: str
) -> StudentSessionsPage:
    require_readable_student(db_session, coach_id, student_id)
    query = (
        select(PracticeSession.id)
        .where(PracticeSession.golfer_id == student_id)
        .order_by(*NEWEST_SESSION_FIRST)
        .limit(HISTORY_PAGE_SIZE + 1)
    )
    if cursor:
        sort_key = tuple_(PracticeSession.started_at, PracticeSession.id)
        query = query.where(sort_key < decode_history_cursor(cursor))
    session_ids = db_session.scalars(query).all()

    sessions = load_summaries(db_session, session_ids[:HISTORY_PAGE_SIZE])
    if len(session_ids) <= HISTORY_PAGE_SIZE:
        return StudentSessionsPage(sessions=sessions, next_cursor=None, has_more=False)
    next_cursor = encode_history_cursor(sessions[-1].started_at, sessions[-1].id)
    return StudentSessionsPage(sessions=sessions, next_cursor=next_cursor, has_more=True)
