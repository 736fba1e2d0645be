import logging
from collections.abc import Sequence

from rollmark_api.balls.service import upsert_ball
from rollmark_api.database import DatabaseSession
from rollmark_api.errors import ApiError, ErrorCode
from rollmark_api.permissions import require_user
from rollmark_api.sessions.uploads import SessionUploadBatch
from rollmark_api.sync.schemas import (
    BallSyncEntry,
    InvalidSyncEntry,
    ParsedSyncEntry,
    SessionSyncEntry,
    SyncResult,
)

logger = logging.getLogger(__name__)


def apply_entries(
    db_session: DatabaseSession, caller_id: str, entries: Sequence[ParsedSyncEntry]
) -> list[SyncResult]:
    require_user(db_session, caller_id)
    session_ids = [entry.payload.id for entry in entries if isinstance(entry, SessionSyncEntry)]
    batch = SessionUploadBatch(db_session, caller_id, session_ids)
    results = [apply_entry(db_session, caller_id, batch, entry) for entry in entries]
    batch.insert_uploads()
    return results


def apply_entry(
    db_session: DatabaseSession, caller_id: str, batch: SessionUploadBatch, entry: ParsedSyncEntry
) -> SyncResult:
    try:
        match entry:
            case SessionSyncEntry():
                batch.add_upload(entry.payload)
            case BallSyncEntry():
                upsert_ball(db_session, caller_id, entry.payload)
            case InvalidSyncEntry():
                raise ApiError(ErrorCode.VALIDATION_FAILED, entry.error_message)
    except ApiError as error:
        logger.warning("rejected sync entry %r of user %s: %r", entry.id, caller_id, error.message)
        return SyncResult(
            id=entry.id, status="rejected", error_code=error.code, error_message=error.message
        )
    return SyncResult(id=entry.id, status="accepted", error_code=None)
