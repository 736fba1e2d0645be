from datetime import datetime, timedelta

from sqlalchemy import delete

from rollmark_api.database import DatabaseSession
from rollmark_api.errors import ApiError, ErrorCode
from rollmark_api.models import AuthToken
from rollmark_api.permissions import Caller
from rollmark_api.security import generate_token, hash_token

TOKEN_LIFETIME = timedelta(days=180)


def issue_token(db_session: DatabaseSession, user_id: str, now: datetime) -> str:
    """Return a new token, and delete the user's expired ones."""
    db_session.execute(
        delete(AuthToken).where(AuthToken.user_id == user_id, AuthToken.expires_at < now)
    )
    token = generate_token()
    db_session.add(
        AuthToken(token_hash=hash_token(token), user_id=user_id, expires_at=now + TOKEN_LIFETIME)
    )
    return token


def authenticate_token(db_session: DatabaseSession, token: str, now: datetime) -> Caller:
    stored_token = db_session.get(AuthToken, hash_token(token))
    if stored_token is None or stored_token.expires_at < now:
        raise ApiError(ErrorCode.UNAUTHORIZED, "the bearer token is unknown, revoked or expired")
    return Caller(user_id=stored_token.user_id, token_hash=stored_token.token_hash)


def revoke_token(db_session: DatabaseSession, caller: Caller) -> None:
    db_session.execute(delete(AuthToken).where(AuthToken.token_hash == caller.token_hash))


def revoke_other_tokens(db_session: DatabaseSession, caller: Caller) -> None:
    db_session.execute(
        delete(AuthToken).where(
            AuthToken.user_id == caller.user_id, AuthToken.token_hash != caller.token_hash
        )
    )
