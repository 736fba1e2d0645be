from collections.abc import Sequence
from enum import StrEnum, auto

from pydantic_core import ErrorDetails

MAX_DESCRIBED_ERROR_COUNT = 5


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    UNAUTHORIZED = auto()
    INVALID_CREDENTIALS = auto()
    EMAIL_TAKEN = auto()
    WRONG_PASSWORD = auto()
    TOO_MANY_ATTEMPTS = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    REQUEST_TOO_LARGE = auto()
    COACH_ROLE_REQUIRED = auto()
    COACH_LINK_INACTIVE = auto()
    OWNERSHIP_MISMATCH = auto()
    ID_CONFLICT = auto()
    INVITE_CODE_EXPIRED = auto()
    INVITE_CODE_USED = auto()
    INVITE_CODE_NOT_FOUND = auto()
    INVITE_CODE_OWN = auto()
    ALREADY_LINKED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


class ApiError(Exception):
    """A refused request or sync entry. `message` reaches the client, so it holds no secret."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class NotFoundError(ApiError):
    def __init__(self, record_type: str, record_id: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{record_type} {record_id} not found")


def describe_validation_errors(errors: Sequence[ErrorDetails]) -> str:
    """Name each invalid field and its rule. The value is omitted: it may be a password."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc']))}: {error['msg']}"
        for error in errors[:MAX_DESCRIBED_ERROR_COUNT]
    )
