from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from rollmark_api.dependencies import CallerDep, DatabaseDep
from rollmark_api.schemas import Uuid
from rollmark_api.sessions import downloads, service
from rollmark_api.sessions.cursors import HISTORY_CURSOR_PATTERN, REVISION_CURSOR_PATTERN
from rollmark_api.sessions.schemas import SessionChangesPage, SessionWithPutts, StudentSessionsPage

router = APIRouter(tags=["sessions"])


@router.get("/sessions")
def list_session_changes(
    caller: CallerDep,
    database: DatabaseDep,
    cursor: Annotated[str, Query(pattern=REVISION_CURSOR_PATTERN)] = "",
) -> SessionChangesPage:
    """The caller's sessions stored, changed or deleted after `cursor`, oldest change first."""
    with database.begin_read() as db_session:
        return downloads.list_session_changes(db_session, caller.user_id, cursor)


@router.get("/sessions/{session_id}")
def get_session(session_id: str, caller: CallerDep, database: DatabaseDep) -> SessionWithPutts:
    """Answers 404 unless the caller is the session's golfer or their active coach."""
    with database.begin_read() as db_session:
        return downloads.get_session(db_session, caller.user_id, session_id)


@router.delete("/sessions/{session_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_session(session_id: Uuid, caller: CallerDep, database: DatabaseDep) -> None:
    """Answers 404 for another golfer's session.

    An unknown id answers 204 and leaves a tombstone, so an upload that arrives later is ignored.
    """
    with database.begin_write() as db_session:
        service.delete_session(db_session, caller.user_id, session_id)


@router.get("/students/{student_id}/sessions")
def list_student_sessions(
    student_id: str,
    caller: CallerDep,
    database: DatabaseDep,
    cursor: Annotated[str, Query(pattern=HISTORY_CURSOR_PATTERN)] = "",
) -> StudentSessionsPage:
    """Summaries, newest first.

    Answers 403 `coach_role_required` to a golfer, and 404 to a coach without an active link.
    """
    with database.begin_read() as db_session:
        return downloads.list_student_sessions(db_session, caller.user_id, student_id, cursor)
