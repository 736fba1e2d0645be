from datetime import datetime

from sqlalchemy import select

from rollmark_api import models
from rollmark_api.coaching.schemas import CoachLink
from rollmark_api.database import DatabaseSession
from rollmark_api.enums import CoachLinkStatus
from rollmark_api.errors import ApiError, ErrorCode
from rollmark_api.permissions import LINK_IS_ACTIVE, require_own_link


def list_coach_links(db_session: DatabaseSession, golfer_id: str) -> list[CoachLink]:
    rows = db_session.execute(
        select(models.CoachLink.__table__, models.User.display_name.label("coach_display_name"))
        .join(models.User, models.User.id == models.CoachLink.coach_id)
        .where(models.CoachLink.golfer_id == golfer_id, LINK_IS_ACTIVE)
    )
    return [CoachLink.model_validate(row._asdict()) for row in rows]


def create_coach_link(
    db_session: DatabaseSession, coach_id: str, golfer_id: str, now: datetime
) -> CoachLink:
    if list_coach_links(db_session, golfer_id):
        raise ApiError(ErrorCode.ALREADY_LINKED, "the caller already has an active coach link")
    db_session.add(
        models.CoachLink(
            coach_id=coach_id, golfer_id=golfer_id, status=CoachLinkStatus.ACTIVE, created_at=now
        )
    )
    return list_coach_links(db_session, golfer_id)[0]


def end_coach_link(db_session: DatabaseSession, user_id: str, link_id: str) -> None:
    require_own_link(db_session, user_id, link_id).status = CoachLinkStatus.ENDED
