from datetime import datetime

from sqlalchemy import delete, select

from rollmark_api import models
from rollmark_api.accounts.schemas import AuthResponse, SignUpRequest, User, UserUpdate
from rollmark_api.accounts.tokens import issue_token, revoke_other_tokens
from rollmark_api.database import DatabaseSession
from rollmark_api.errors import ApiError, ErrorCode
from rollmark_api.permissions import Caller, require_user
from rollmark_api.security import hash_password, verify_password
from rollmark_api.sessions.revisions import mark_coach_run_sessions_changed


class InvalidCredentialsError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_CREDENTIALS, "email and password match no account")


def find_user_by_email(db_session: DatabaseSession, email: str) -> models.User | None:
    return db_session.scalar(select(models.User).where(models.User.email == email))


def create_account(
    db_session: DatabaseSession, request: SignUpRequest, password_hash: str, now: datetime
) -> AuthResponse:
    if find_user_by_email(db_session, request.email) is not None:
        raise ApiError(ErrorCode.EMAIL_TAKEN, "email belongs to an existing account")
    user = models.User(
        email=request.email,
        password_hash=password_hash,
        display_name=request.display_name,
        role=request.role,
        units=request.units,
        created_at=now,
    )
    db_session.add(user)
    db_session.flush()
    return log_in_user(db_session, user, now)


def verify_credentials(user: models.User | None, password: str) -> models.User:
    if user is None:
        # Takes as long as a verification, so the response time does not reveal unknown e-mails.
        hash_password(password)
        raise InvalidCredentialsError
    if not verify_password(user.password_hash, password):
        raise InvalidCredentialsError
    return user


def log_in_user(
    db_session: DatabaseSession, verified_user: models.User, now: datetime
) -> AuthResponse:
    """Issue a token, unless the account was deleted or its password changed since verification."""
    user = db_session.get(models.User, verified_user.id)
    if user is None or user.password_hash != verified_user.password_hash:
        raise InvalidCredentialsError
    return AuthResponse(token=issue_token(db_session, user.id, now), user=User.model_validate(user))


def get_account(db_session: DatabaseSession, user_id: str) -> User:
    return User.model_validate(require_user(db_session, user_id))


def update_account(db_session: DatabaseSession, user_id: str, changes: UserUpdate) -> User:
    user = require_user(db_session, user_id)
    if changes.units is not None:
        user.units = changes.units
    if changes.display_name is not None and changes.display_name != user.display_name:
        user.display_name = changes.display_name
        mark_coach_run_sessions_changed(db_session, user_id)
    return User.model_validate(user)


def verify_current_password(user: models.User, password: str) -> None:
    if not verify_password(user.password_hash, password):
        raise ApiError(ErrorCode.WRONG_PASSWORD, "currentPassword does not match the account")


def replace_password(db_session: DatabaseSession, caller: Caller, password_hash: str) -> None:
    require_user(db_session, caller.user_id).password_hash = password_hash
    revoke_other_tokens(db_session, caller)


def delete_account(db_session: DatabaseSession, user_id: str) -> None:
    mark_coach_run_sessions_changed(db_session, user_id)
    db_session.execute(delete(models.User).where(models.User.id == user_id))
