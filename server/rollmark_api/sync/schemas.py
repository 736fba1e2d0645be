from dataclasses import dataclass
from typing import Annotated, Literal

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator
from pydantic.json_schema import SkipJsonSchema

from rollmark_api.balls.schemas import Ball
from rollmark_api.errors import ErrorCode, describe_validation_errors
from rollmark_api.schemas import ApiModel
from rollmark_api.sessions.schemas import SessionUpload


class SyncEntryFields(ApiModel):
    id: str = Field(min_length=1, max_length=64)


class SessionSyncEntry(SyncEntryFields):
    entity: Literal["session"]
    payload: SessionUpload


class BallSyncEntry(SyncEntryFields):
    entity: Literal["ball"]
    payload: Ball


@dataclass(frozen=True)
class InvalidSyncEntry:
    id: str
    error_message: str


def capture_invalid_entry(
    raw_entry: object, validate_entry: ValidatorFunctionWrapHandler
) -> object:
    """Return an `InvalidSyncEntry` instead of raising, so that one entry cannot fail its batch.

    An entry without a usable `id` still raises, because no result could refer to it.
    """
    try:
        return validate_entry(raw_entry)
    except ValidationError as error:
        entry_id = SyncEntryFields.model_validate(raw_entry).id
        return InvalidSyncEntry(entry_id, describe_validation_errors(error.errors()))


# What a client may send, and what the same list holds after validation.
SyncEntry = Annotated[
    SessionSyncEntry | BallSyncEntry,
    Field(discriminator="entity"),
    WrapValidator(capture_invalid_entry),
]
ParsedSyncEntry = SessionSyncEntry | BallSyncEntry | InvalidSyncEntry


class SyncRequest(ApiModel):
    entries: list[SyncEntry] = Field(max_length=50)


class SyncResult(ApiModel):
    id: str
    status: Literal["accepted", "rejected"]
    error_code: ErrorCode | None
    error_message: str | SkipJsonSchema[None] = Field(
        default=None,
        exclude_if=lambda message: message is None,
        description="The technical reason for a rejection. Absent from an accepted entry.",
    )


class SyncResponse(ApiModel):
    results: list[SyncResult]
