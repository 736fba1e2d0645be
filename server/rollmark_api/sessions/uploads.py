from collections import Counter
from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy import insert, select

from rollmark_api.database import DatabaseSession
from rollmark_api.errors import ApiError, ErrorCode
from rollmark_api.models import PracticeSession, Putt, SessionTombstone, User
from rollmark_api.permissions import find_assigned_plan_item, require_active_link, require_caller_id
from rollmark_api.plans.progress import record_completed_rounds
from rollmark_api.sessions.revisions import allocate_revision
from rollmark_api.sessions.schemas import SessionUpload


class SessionOwnership(NamedTuple):
    golfer_id: str
    run_by_id: str | None


class SessionUploadBatch:
    """Checks each upload of one request, then inserts the accepted ones in bulk.

    `add_upload` writes nothing, so a rejected upload has nothing to roll back.
    """

    def __init__(
        self, db_session: DatabaseSession, caller_id: str, session_ids: Sequence[str]
    ) -> None:
        self._db_session = db_session
        self._caller_id = caller_id
        self._ownership_by_session_id = load_ownerships(db_session, session_ids)
        self._tombstone_keys = load_tombstone_keys(db_session, session_ids)
        self._new_uploads: list[SessionUpload] = []

    def add_upload(self, upload: SessionUpload) -> None:
        """Raise `ApiError` to reject `upload`. A replay is ignored, also after an unlink."""
        require_caller_id(self._caller_id, field_name="runById", field_value=upload.run_by_id)
        ownership = SessionOwnership(upload.golfer_id, upload.run_by_id)
        stored_ownership = self._ownership_by_session_id.get(upload.id)
        if stored_ownership == ownership or (upload.golfer_id, upload.id) in self._tombstone_keys:
            return
        if stored_ownership is not None:
            raise ApiError(
                ErrorCode.ID_CONFLICT,
                f"session {upload.id} is stored with another golferId or runById",
            )
        if upload.golfer_id != self._caller_id:
            require_active_link(self._db_session, self._caller_id, upload.golfer_id)
        self._ownership_by_session_id[upload.id] = ownership
        self._new_uploads.append(drop_unknown_plan_item(self._db_session, upload))

    def insert_uploads(self) -> None:
        if not self._new_uploads:
            return
        insert_sessions(self._db_session, self._new_uploads)
        round_counts_by_item_id = Counter(
            upload.plan_item_id
            for upload in self._new_uploads
            if upload.plan_item_id is not None and upload.score is not None
        )
        for item_id, new_round_count in round_counts_by_item_id.items():
            record_completed_rounds(self._db_session, item_id, new_round_count)


def load_ownerships(
    db_session: DatabaseSession, session_ids: Sequence[str]
) -> dict[str, SessionOwnership]:
    query = select(PracticeSession.id, PracticeSession.golfer_id, PracticeSession.run_by_id)
    rows = db_session.execute(query.where(PracticeSession.id.in_(session_ids)))
    return {row.id: SessionOwnership(row.golfer_id, row.run_by_id) for row in rows}


def load_tombstone_keys(
    db_session: DatabaseSession, session_ids: Sequence[str]
) -> set[tuple[str, str]]:
    query = select(SessionTombstone).where(SessionTombstone.session_id.in_(session_ids))
    return {(tombstone.golfer_id, tombstone.session_id) for tombstone in db_session.scalars(query)}


def drop_unknown_plan_item(db_session: DatabaseSession, upload: SessionUpload) -> SessionUpload:
    """A plan deleted while the phone was offline must not cost the golfer the session."""
    item_id = upload.plan_item_id
    if item_id is None or find_assigned_plan_item(db_session, upload.golfer_id, item_id):
        return upload
    return upload.model_copy(update={"plan_item_id": None})


def insert_sessions(db_session: DatabaseSession, uploads: Sequence[SessionUpload]) -> None:
    session_rows = [
        {
            **upload.model_dump(exclude={"putts", "status"}),
            "revision": allocate_revision(db_session.get_one(User, upload.golfer_id)),
        }
        for upload in uploads
    ]
    putt_rows = [putt.model_dump() for upload in uploads for putt in upload.putts]
    # The connection runs one executemany per table; the ORM would regroup rows by their nulls.
    connection = db_session.connection()
    connection.execute(insert(PracticeSession), session_rows)
    connection.execute(insert(Putt), putt_rows)
