from dataclasses import dataclass
from typing import Annotated, Literal

from pydantic import Field, StringConstraints
from pydantic.json_schema import SkipJsonSchema

from rollmark_api.balls.schemas import Ball
from rollmark_api.errors import ErrorCode
from rollmark_api.schemas import ApiModel
from rollmark_api.sessions.schemas import SessionUpload

EntryId = Annotated[str, StringConstraints(min_length=1, max_length=64)]


class SessionSyncEntry(ApiModel):
    id: EntryId
    entity: Literal["session"]
    payload: SessionUpload


class BallSyncEntry(ApiModel):
    id: EntryId
    entity: Literal["ball"]
    payload: Ball


@dataclass(frozen=True)
class InvalidSyncEntry:
    """What an entry that fails validation is parsed as, so that it does not fail its batch."""

    id: EntryId


ValidSyncEntry = Annotated[SessionSyncEntry | BallSyncEntry, Field(discriminator="entity")]
SyncEntry = Annotated[
    ValidSyncEntry | SkipJsonSchema[InvalidSyncEntry], Field(union_mode="left_to_right")
]


class SyncRequest(ApiModel):
    entries: list[SyncEntry] = Field(max_length=50)


class SyncResult(ApiModel):
    id: str
    status: Literal["accepted", "rejected"]
    error_code: ErrorCode | None


class SyncResponse(ApiModel):
    results: list[SyncResult]
