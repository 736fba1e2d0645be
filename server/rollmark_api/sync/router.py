from fastapi import APIRouter

from rollmark_api.dependencies import CallerDep, DatabaseDep
from rollmark_api.sync import service
from rollmark_api.sync.schemas import SyncRequest, SyncResponse

router = APIRouter(tags=["sync"])


@router.post("/sync")
def sync_entries(body: SyncRequest, caller: CallerDep, database: DatabaseDep) -> SyncResponse:
    """Accepts or rejects each entry on its own. A replay is accepted and changes nothing.

    An entry is rejected with `validation_failed`, `ownership_mismatch` (`runById` or `ownerId` is
    not the caller), `coach_link_inactive` (`golferId` is neither the caller nor their student) or
    `id_conflict` (the session id is stored for another user).
    """
    with database.begin_write() as db_session:
        return SyncResponse(results=service.apply_entries(db_session, caller.user_id, body.entries))
