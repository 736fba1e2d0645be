import re
from datetime import date
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from rollmark_api.enums import CoachLinkStatus
from rollmark_api.schemas import ApiModel, Timestamp, Uuid
from rollmark_api.sessions.schemas import Session


def normalize_invite_code(code: str) -> str:
    # U+2010 to U+2015 are the dashes that keyboards and messengers substitute for a hyphen.
    return re.sub(r"[\s\u2010-\u2015-]", "", code).upper()


class Invite(ApiModel):
    code: str
    expires_at: Timestamp


class RedeemRequest(ApiModel):
    """Case, spaces and hyphens in `code` are ignored."""

    code: Annotated[str, StringConstraints(max_length=64), AfterValidator(normalize_invite_code)]


class CoachLink(ApiModel):
    id: Uuid
    coach_id: Uuid
    coach_display_name: str
    golfer_id: Uuid
    status: CoachLinkStatus
    created_at: Timestamp


class CoachLinkList(ApiModel):
    links: list[CoachLink]


class Student(ApiModel):
    id: Uuid
    display_name: str
    link_id: Uuid
    linked_at: Timestamp
    last_session: Session | None
    week_session_count: int
    next_due_date: date | None = Field(
        description="The earliest due date of an item that is not done in the caller's plans."
    )


class StudentList(ApiModel):
    students: list[Student]
