from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from rollmark_api.enums import AdviceCode, SessionMode, Surface
from rollmark_api.schemas import (
    ApiModel,
    ApiRecord,
    Note,
    OpaqueId,
    TargetDistanceM,
    Timestamp,
    Uuid,
)

MAX_PUTTS_PER_SESSION = 200

# Mishits are uploaded too, so readings are bounded by what the packet's 16-bit fields can encode
# (rounded up), not by what is plausible on a green.
MAX_START_LINE_DEG = 328
SpeedMs = Annotated[float, Field(ge=0, le=66)]
StartLineDeg = Annotated[float, Field(ge=-MAX_START_LINE_DEG, le=MAX_START_LINE_DEG)]


class Putt(ApiRecord):
    id: OpaqueId
    session_id: Uuid
    seq: int = Field(ge=0, le=MAX_PUTTS_PER_SESSION)
    stroke_id: int = Field(ge=0, le=65_535)
    speed_ms: SpeedMs
    launch_deg: float = Field(ge=-3277, le=3277)
    spin_rpm: float = Field(ge=-32_768, le=32_767)
    start_line_deg: StartLineDeg
    est_distance_m: float = Field(ge=0, le=10_000)
    score: int | None = Field(default=None, ge=0, le=10)
    excluded: bool
    at: Timestamp


class SessionFields(ApiRecord):
    id: Uuid
    golfer_id: Uuid
    mode: SessionMode
    stimp: float = Field(ge=6, le=14, multiple_of=0.5)
    surface: Surface
    target_distance_m: TargetDistanceM | None = None
    plan_item_id: OpaqueId | None = None
    note: Note = ""
    started_at: Timestamp
    ended_at: Timestamp
    status: Literal["saved"]
    putt_count: int = Field(ge=1, le=MAX_PUTTS_PER_SESSION)
    score: int | None = Field(default=None, ge=0, le=100)
    avg_speed: SpeedMs
    avg_start_line_deg: StartLineDeg
    avg_abs_start_line_deg: float = Field(ge=0, le=MAX_START_LINE_DEG)
    avg_distance_error_pct: float | None = Field(default=None, ge=0, le=1_000_000)
    speed_sd_pct: float = Field(ge=0, le=10_000)
    advice: list[AdviceCode] = Field(max_length=3)


class SessionUpload(SessionFields):
    """`endedAt` may precede `startedAt`, because a phone's clock can jump during a session."""

    run_by_id: Uuid
    putts: list[Putt] = Field(min_length=1, max_length=MAX_PUTTS_PER_SESSION, fail_fast=True)

    @model_validator(mode="after")
    def validate_putt_keys(self) -> Self:
        if any(putt.session_id != self.id for putt in self.putts):
            raise ValueError(f"every putt's sessionId must be {self.id}")
        if len({putt.seq for putt in self.putts}) != len(self.putts):
            raise ValueError("every putt's seq must be unique within the session")
        return self


class Session(SessionFields):
    run_by_id: Uuid | None = Field(description="Null once the coach's account is deleted.")
    run_by_display_name: str | None = Field(
        description="The coach's name. Null for a self-run session and for a deleted coach."
    )


class SessionWithPutts(Session):
    putts: list[Putt]


class SessionChangesPage(ApiModel):
    sessions: list[SessionWithPutts]
    deleted_session_ids: list[str]
    next_cursor: str = Field(description="Opaque. Send it to receive the changes after this page.")
    has_more: bool


class StudentSessionsPage(ApiModel):
    sessions: list[Session]
    next_cursor: str | None = Field(description="Opaque. Null on the last page.")
    has_more: bool
