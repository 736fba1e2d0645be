from typing import Annotated, Self

from pydantic import Field, StringConstraints, model_validator

from rollmark_api.enums import DrillMode
from rollmark_api.schemas import (
    NO_NUL_PATTERN,
    ApiModel,
    ApiRecord,
    CalendarDate,
    Note,
    TargetDistanceM,
    Timestamp,
    Uuid,
)

PlanTitle = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=120, pattern=NO_NUL_PATTERN),
]


class PlanItemCreate(ApiRecord):
    mode: DrillMode
    target_distance_m: TargetDistanceM | None = None
    reps: int = Field(ge=1, le=20, description="The number of complete 10-putt rounds.")
    due_date: CalendarDate | None = None

    @model_validator(mode="after")
    def validate_target_distance(self) -> Self:
        if self.mode is DrillMode.DISTANCE and self.target_distance_m is None:
            raise ValueError("targetDistanceM is required when mode is distance")
        return self


class PlanCreate(ApiRecord):
    id: Uuid
    golfer_id: Uuid
    title: PlanTitle
    note: Note = ""
    items: list[PlanItemCreate] = Field(min_length=1, max_length=30)


class PlanItem(PlanItemCreate):
    id: Uuid
    plan_id: Uuid
    done: bool
    completed_round_count: int
    best_score: int | None


class Plan(ApiModel):
    id: Uuid
    coach_id: Uuid
    coach_display_name: str
    golfer_id: Uuid
    title: str
    note: str
    created_at: Timestamp
    items: list[PlanItem]


class PlanList(ApiModel):
    plans: list[Plan]


class PlanItemUpdate(ApiModel):
    done: bool
