from typing import Annotated

from pydantic import AfterValidator, StringConstraints
from pydantic.json_schema import SkipJsonSchema

from rollmark_api.enums import Role, Units
from rollmark_api.schemas import NO_NUL_PATTERN, ApiModel, Timestamp, Uuid
from rollmark_api.security import normalize_unicode

MAX_PASSWORD_LENGTH = 128
EMAIL_PATTERN = r"^[^@\s\x00]+@[^@\s\x00]+\.[^@\s\x00]+$"

Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_lower=True, max_length=254, pattern=EMAIL_PATTERN),
    AfterValidator(normalize_unicode),
]
DisplayName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=80, pattern=NO_NUL_PATTERN),
]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=MAX_PASSWORD_LENGTH)]
# No minimum: a short attempt is a wrong password, not a validation error.
PasswordAttempt = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH)]


class User(ApiModel):
    id: Uuid
    email: str
    display_name: str
    role: Role
    units: Units
    created_at: Timestamp


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword
    display_name: DisplayName
    role: Role
    units: Units = Units.METRIC


class LoginRequest(ApiModel):
    email: Email
    password: PasswordAttempt


class AuthResponse(ApiModel):
    token: str
    user: User


class UserUpdate(ApiModel):
    """An omitted field keeps its value."""

    display_name: DisplayName | SkipJsonSchema[None] = None
    units: Units | SkipJsonSchema[None] = None


class PasswordChange(ApiModel):
    current_password: PasswordAttempt
    new_password: NewPassword
