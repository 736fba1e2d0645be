from collections import defaultdict
from datetime import datetime

from sqlalchemy import ColumnElement, delete, select

from rollmark_api import models
from rollmark_api.database import DatabaseSession
from rollmark_api.errors import ApiError, ErrorCode
from rollmark_api.permissions import (
    require_active_link,
    require_assigned_plan_item,
    require_authored_plan,
    require_coach_role,
    select_assigned_plan_ids,
    select_authored_plan_ids,
)
from rollmark_api.plans.progress import BEST_SCORE, COMPLETED_ROUND_COUNT
from rollmark_api.plans.schemas import Plan, PlanCreate, PlanItem, PlanItemUpdate


def load_plan_items(db_session: DatabaseSession, condition: ColumnElement[bool]) -> list[PlanItem]:
    """`condition` may refer to the item or to its plan."""
    rows = db_session.execute(
        select(
            models.PlanItem.__table__,
            COMPLETED_ROUND_COUNT.label("completed_round_count"),
            BEST_SCORE.label("best_score"),
        )
        .join_from(models.PlanItem, models.Plan)
        .where(condition)
        .order_by(models.PlanItem.sort_index)
    )
    return [PlanItem.model_validate(row._asdict()) for row in rows]


def load_plans(db_session: DatabaseSession, condition: ColumnElement[bool]) -> list[Plan]:
    items_by_plan_id: defaultdict[str, list[PlanItem]] = defaultdict(list)
    for item in load_plan_items(db_session, condition):
        items_by_plan_id[item.plan_id].append(item)
    rows = db_session.execute(
        select(models.Plan.__table__, models.User.display_name.label("coach_display_name"))
        .join(models.User, models.User.id == models.Plan.coach_id)
        .where(condition)
        .order_by(models.Plan.created_at.desc(), models.Plan.id)
    )
    return [Plan(**row._asdict(), items=items_by_plan_id[row.id]) for row in rows]


def list_assigned_plans(db_session: DatabaseSession, golfer_id: str) -> list[Plan]:
    return load_plans(db_session, models.Plan.id.in_(select_assigned_plan_ids(golfer_id)))


def list_authored_plans(db_session: DatabaseSession, coach_id: str) -> list[Plan]:
    require_coach_role(db_session, coach_id)
    return load_plans(db_session, models.Plan.id.in_(select_authored_plan_ids(coach_id)))


def create_plan(
    db_session: DatabaseSession, coach_id: str, request: PlanCreate, now: datetime
) -> Plan:
    require_coach_role(db_session, coach_id)
    require_active_link(db_session, coach_id, request.golfer_id)
    stored_plan = db_session.get(models.Plan, request.id)
    if stored_plan is None:
        insert_plan(db_session, coach_id, request, now)
    elif (stored_plan.coach_id, stored_plan.golfer_id) != (coach_id, request.golfer_id):
        raise ApiError(
            ErrorCode.ID_CONFLICT, f"plan {request.id} is stored with another coachId or golferId"
        )
    return load_plans(db_session, models.Plan.id == request.id)[0]


def insert_plan(
    db_session: DatabaseSession, coach_id: str, request: PlanCreate, now: datetime
) -> None:
    db_session.add(
        models.Plan(**request.model_dump(exclude={"items"}), coach_id=coach_id, created_at=now)
    )
    db_session.flush()
    db_session.add_all(
        models.PlanItem(**item.model_dump(), plan_id=request.id, sort_index=index)
        for index, item in enumerate(request.items)
    )


def delete_plan(db_session: DatabaseSession, coach_id: str, plan_id: str) -> None:
    require_authored_plan(db_session, coach_id, plan_id)
    db_session.execute(delete(models.Plan).where(models.Plan.id == plan_id))


def update_plan_item(
    db_session: DatabaseSession, golfer_id: str, item_id: str, changes: PlanItemUpdate
) -> PlanItem:
    require_assigned_plan_item(db_session, golfer_id, item_id).done = changes.done
    return load_plan_items(db_session, models.PlanItem.id == item_id)[0]
