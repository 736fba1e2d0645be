from http import HTTPStatus

from fastapi import APIRouter

from rollmark_api.dependencies import CallerDep, DatabaseDep, NowDep
from rollmark_api.plans import service
from rollmark_api.plans.schemas import Plan, PlanCreate, PlanItem, PlanItemUpdate, PlanList

router = APIRouter(tags=["plans"])


@router.post("/plans", status_code=HTTPStatus.CREATED)
def create_plan(body: PlanCreate, caller: CallerDep, database: DatabaseDep, now: NowDep) -> Plan:
    """Coaches only. A replay returns the stored plan.

    Answers 403 `coach_link_inactive` unless `golferId` is the caller's student, and 409
    `id_conflict` when `id` is stored for another coach or golfer.
    """
    with database.begin_write() as db_session:
        return service.create_plan(db_session, caller.user_id, body, now)


@router.get("/plans")
def list_plans(caller: CallerDep, database: DatabaseDep, authored: bool = False) -> PlanList:
    """Plans written for the caller, newest first.

    With `authored` (coaches only), the plans that the caller wrote for current students.
    """
    with database.begin_read() as db_session:
        if authored:
            return PlanList(plans=service.list_authored_plans(db_session, caller.user_id))
        return PlanList(plans=service.list_assigned_plans(db_session, caller.user_id))


@router.delete("/plans/{plan_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_plan(plan_id: str, caller: CallerDep, database: DatabaseDep) -> None:
    """Answers 404 unless the caller wrote the plan and is still linked to its golfer."""
    with database.begin_write() as db_session:
        service.delete_plan(db_session, caller.user_id, plan_id)


@router.patch("/plan-items/{item_id}")
def update_plan_item(
    item_id: str, body: PlanItemUpdate, caller: CallerDep, database: DatabaseDep
) -> PlanItem:
    """Answers 404 unless the caller is the plan's golfer."""
    with database.begin_write() as db_session:
        return service.update_plan_item(db_session, caller.user_id, item_id, body)
