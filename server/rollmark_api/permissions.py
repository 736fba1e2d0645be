"""Every rule about who may read or change a record.

A record that the caller may not access raises the same error as one that does not exist.
"""

from dataclasses import dataclass

from sqlalchemy import Select, or_, select

from rollmark_api.database import DatabaseSession
from rollmark_api.enums import CoachLinkStatus, Role
from rollmark_api.errors import ApiError, ErrorCode, NotFoundError
from rollmark_api.models import CoachLink, Plan, PlanItem, PracticeSession, User

LINK_IS_ACTIVE = CoachLink.status == CoachLinkStatus.ACTIVE


@dataclass(frozen=True)
class Caller:
    user_id: str
    token_hash: str


def require_user(db_session: DatabaseSession, user_id: str) -> User:
    """Authentication runs in an earlier transaction, so the account may have been deleted since."""
    user = db_session.get(User, user_id)
    if user is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "the token's account has been deleted")
    return user


def require_coach_role(db_session: DatabaseSession, user_id: str) -> None:
    role = require_user(db_session, user_id).role
    if role is not Role.COACH:
        raise ApiError(ErrorCode.COACH_ROLE_REQUIRED, f"role must be coach, is {role}")


def require_caller_id(caller_id: str, *, field_name: str, field_value: str) -> None:
    if field_value != caller_id:
        raise ApiError(
            ErrorCode.OWNERSHIP_MISMATCH, f"{field_name} must be the caller's id {caller_id}"
        )


def select_student_ids(coach_id: str) -> Select[str]:
    return select(CoachLink.golfer_id).where(CoachLink.coach_id == coach_id, LINK_IS_ACTIVE)


def has_active_link(db_session: DatabaseSession, coach_id: str, golfer_id: str) -> bool:
    query = select_student_ids(coach_id).where(CoachLink.golfer_id == golfer_id)
    return db_session.scalar(query) is not None


def require_active_link(db_session: DatabaseSession, coach_id: str, golfer_id: str) -> None:
    if not has_active_link(db_session, coach_id, golfer_id):
        raise ApiError(
            ErrorCode.COACH_LINK_INACTIVE, f"golferId has no active link to the caller {coach_id}"
        )


def require_readable_student(db_session: DatabaseSession, coach_id: str, student_id: str) -> None:
    require_coach_role(db_session, coach_id)
    if not has_active_link(db_session, coach_id, student_id):
        raise NotFoundError("student", student_id)


def require_readable_session(db_session: DatabaseSession, user_id: str, session_id: str) -> None:
    session = db_session.get(PracticeSession, session_id)
    is_readable = session is not None and (
        session.golfer_id == user_id or has_active_link(db_session, user_id, session.golfer_id)
    )
    if not is_readable:
        raise NotFoundError("session", session_id)


def require_deletable_session(db_session: DatabaseSession, user_id: str, session_id: str) -> None:
    """An unknown id passes, because its upload may still be in flight."""
    session = db_session.get(PracticeSession, session_id)
    if session is not None and session.golfer_id != user_id:
        raise NotFoundError("session", session_id)


def require_own_link(db_session: DatabaseSession, user_id: str, link_id: str) -> CoachLink:
    link = db_session.scalar(
        select(CoachLink).where(
            CoachLink.id == link_id,
            LINK_IS_ACTIVE,
            or_(CoachLink.coach_id == user_id, CoachLink.golfer_id == user_id),
        )
    )
    if link is None:
        raise NotFoundError("coach link", link_id)
    return link


def select_assigned_plan_ids(golfer_id: str) -> Select[str]:
    return select(Plan.id).where(Plan.golfer_id == golfer_id)


def select_authored_plan_ids(coach_id: str) -> Select[str]:
    """Plans for a former student are excluded."""
    return select(Plan.id).where(
        Plan.coach_id == coach_id, Plan.golfer_id.in_(select_student_ids(coach_id))
    )


def require_authored_plan(db_session: DatabaseSession, coach_id: str, plan_id: str) -> None:
    if db_session.scalar(select_authored_plan_ids(coach_id).where(Plan.id == plan_id)) is None:
        raise NotFoundError("plan", plan_id)


def find_assigned_plan_item(
    db_session: DatabaseSession, golfer_id: str, item_id: str
) -> PlanItem | None:
    return db_session.scalar(
        select(PlanItem).where(
            PlanItem.id == item_id, PlanItem.plan_id.in_(select_assigned_plan_ids(golfer_id))
        )
    )


def require_assigned_plan_item(
    db_session: DatabaseSession, golfer_id: str, item_id: str
) -> PlanItem:
    item = find_assigned_plan_item(db_session, golfer_id, item_id)
    if item is None:
        raise NotFoundError("plan item", item_id)
    return item
