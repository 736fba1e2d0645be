import secrets
from datetime import datetime, timedelta

from sqlalchemy import update

from rollmark_api import models
from rollmark_api.coaching.schemas import CoachLink, Invite
from rollmark_api.coaching.service import create_coach_link
from rollmark_api.database import DatabaseSession
from rollmark_api.errors import ApiError, ErrorCode
from rollmark_api.permissions import require_coach_role, require_user

# Without 0, O, 1, I and L, which are misread for one another.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 6
CODE_LIFETIME = timedelta(days=7)


def generate_unique_code(db_session: DatabaseSession) -> str:
    while True:
        code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
        if db_session.get(models.InviteCode, code) is None:
            return code


def create_invite_code(db_session: DatabaseSession, coach_id: str, now: datetime) -> Invite:
    require_coach_role(db_session, coach_id)
    invite = models.InviteCode(
        code=generate_unique_code(db_session), coach_id=coach_id, expires_at=now + CODE_LIFETIME
    )
    db_session.add(invite)
    return Invite.model_validate(invite)


def consume_code(db_session: DatabaseSession, code: str) -> None:
    """Test and set `used` in one statement, so that two transactions cannot both succeed."""
    consumed_code = db_session.scalar(
        update(models.InviteCode)
        .where(models.InviteCode.code == code, models.InviteCode.used.is_(False))
        .values(used=True)
        .returning(models.InviteCode.code)
    )
    if consumed_code is None:
        raise ApiError(ErrorCode.INVITE_CODE_USED, "code has already been redeemed")


def redeem_invite_code(
    db_session: DatabaseSession, golfer_id: str, code: str, now: datetime
) -> CoachLink:
    """A refusal raises, which rolls the transaction back and leaves the code unused."""
    require_user(db_session, golfer_id)
    invite = db_session.get(models.InviteCode, code)
    if invite is None:
        raise ApiError(ErrorCode.INVITE_CODE_NOT_FOUND, "code matches no invite")
    if invite.coach_id == golfer_id:
        raise ApiError(ErrorCode.INVITE_CODE_OWN, "code was created by the caller")
    consume_code(db_session, code)
    if invite.expires_at < now:
        raise ApiError(
            ErrorCode.INVITE_CODE_EXPIRED, f"code expired at {invite.expires_at.isoformat()}"
        )
    return create_coach_link(db_session, invite.coach_id, golfer_id, now)
