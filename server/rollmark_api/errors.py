from enum import StrEnum, auto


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
