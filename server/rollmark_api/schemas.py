"""The base models and the field types that every feature's schemas share."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from rollmark_api.errors import ErrorCode

UUID_PATTERN = "[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}"
NO_NUL_PATTERN = r"^[^\x00]*$"

# Wide enough for a phone whose clock is reset or set wrong, and clear of datetime overflow.
MIN_TIMESTAMP = datetime(1900, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(3000, 1, 1, tzinfo=UTC)


def format_timestamp(timestamp: datetime) -> str:
    """Return `YYYY-MM-DDTHH:MM:SS.mmmZ`. The width is fixed because the app sorts the strings."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    Field(ge=MIN_TIMESTAMP, lt=MAX_TIMESTAMP),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
CalendarDate = Annotated[date, Field(ge=MIN_TIMESTAMP.date(), lt=MAX_TIMESTAMP.date())]
Uuid = Annotated[str, StringConstraints(pattern=f"^{UUID_PATTERN}$")]
OpaqueId = Annotated[str, StringConstraints(pattern="^[0-9A-Za-z:_-]{1,64}$")]
Note = Annotated[str, StringConstraints(max_length=1000, pattern=NO_NUL_PATTERN)]
TargetDistanceM = Annotated[float, Field(ge=1, le=20)]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


class ApiRecord(ApiModel):
    """A request may omit a field that has a default, but the OpenAPI file lists it as required.

    The app generates one type for the record that it sends, stores and receives, and a response
    has every field.
    """

    model_config = ConfigDict(
        json_schema_mode_override="serialization", json_schema_serialization_defaults_required=True
    )


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
