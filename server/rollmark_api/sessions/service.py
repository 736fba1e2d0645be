from sqlalchemy import delete

from rollmark_api.database import DatabaseSession
from rollmark_api.models import PracticeSession, SessionTombstone
from rollmark_api.permissions import require_deletable_session, require_user
from rollmark_api.sessions.revisions import allocate_revision


def delete_session(db_session: DatabaseSession, golfer_id: str, session_id: str) -> None:
    golfer = require_user(db_session, golfer_id)
    require_deletable_session(db_session, golfer_id, session_id)
    tombstone_key = {"golfer_id": golfer_id, "session_id": session_id}
    if db_session.get(SessionTombstone, tombstone_key) is None:
        db_session.execute(delete(PracticeSession).where(PracticeSession.id == session_id))
        db_session.add(SessionTombstone(**tombstone_key, revision=allocate_revision(golfer)))
