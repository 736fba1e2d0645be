from http import HTTPStatus

from fastapi import APIRouter, Depends, Request

from rollmark_api.accounts import service, tokens
from rollmark_api.accounts.schemas import (
    AuthResponse,
    LoginRequest,
    PasswordChange,
    SignUpRequest,
    User,
    UserUpdate,
)
from rollmark_api.dependencies import (
    CallerDep,
    DatabaseDep,
    LimitersDep,
    NowDep,
    acquire_hashing_slot,
)
from rollmark_api.permissions import require_user
from rollmark_api.security import hash_password

public_router = APIRouter(tags=["accounts"])
router = APIRouter(tags=["accounts"])

# Endpoints with this dependency hash between transactions, so Argon2 never holds the write lock.
HASHING_SLOT = Depends(acquire_hashing_slot, scope="function")


@public_router.post("/auth/signup", status_code=HTTPStatus.CREATED, dependencies=[HASHING_SLOT])
def sign_up(body: SignUpRequest, database: DatabaseDep, now: NowDep) -> AuthResponse:
    """Answers 409 `email_taken` when the e-mail has an account."""
    password_hash = hash_password(body.password)
    with database.begin_write() as db_session:
        return service.create_account(db_session, body, password_hash, now)


@public_router.post("/auth/login", dependencies=[HASHING_SLOT])
def log_in(
    body: LoginRequest, request: Request, database: DatabaseDep, limiters: LimitersDep, now: NowDep
) -> AuthResponse:
    """Answers 401 `invalid_credentials` for a wrong password and for an unknown e-mail."""
    client_address = request.client.host if request.client else ""
    with database.begin_read() as db_session:
        user = service.find_user_by_email(db_session, body.email)
    with limiters.password_failures.limit_attempt(client_address, body.email):
        verified_user = service.verify_credentials(user, body.password)
    with database.begin_write() as db_session:
        return service.log_in_user(db_session, verified_user, now)


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
def log_out(caller: CallerDep, database: DatabaseDep) -> None:
    """Revokes the token of this request."""
    with database.begin_write() as db_session:
        tokens.revoke_token(db_session, caller)


@router.get("/me")
def get_account(caller: CallerDep, database: DatabaseDep) -> User:
    with database.begin_read() as db_session:
        return service.get_account(db_session, caller.user_id)


@router.patch("/me")
def update_account(body: UserUpdate, caller: CallerDep, database: DatabaseDep) -> User:
    with database.begin_write() as db_session:
        return service.update_account(db_session, caller.user_id, body)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_account(caller: CallerDep, database: DatabaseDep) -> None:
    """Deletes every record of the caller. Sessions run for students stay with the students."""
    with database.begin_write() as db_session:
        service.delete_account(db_session, caller.user_id)


@router.put("/me/password", status_code=HTTPStatus.NO_CONTENT, dependencies=[HASHING_SLOT])
def change_password(
    body: PasswordChange, caller: CallerDep, database: DatabaseDep, limiters: LimitersDep
) -> None:
    """Revokes the caller's other tokens. A wrong `currentPassword` gets 403 `wrong_password`."""
    with database.begin_read() as db_session:
        user = require_user(db_session, caller.user_id)
    with limiters.password_failures.limit_attempt(caller.user_id):
        service.verify_current_password(user, body.current_password)
    password_hash = hash_password(body.new_password)
    with database.begin_write() as db_session:
        service.replace_password(db_session, caller, password_hash)
