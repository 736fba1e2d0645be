from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from rollmark_api.coaching import invites, service, students
from rollmark_api.coaching.schemas import (
    CoachLink,
    CoachLinkList,
    Invite,
    RedeemRequest,
    StudentList,
)
from rollmark_api.dependencies import CallerDep, DatabaseDep, LimitersDep, NowDep
from rollmark_api.schemas import CalendarDate, Timestamp

router = APIRouter(tags=["coaching"])

# Declared stricter than the endpoint is, because only a timestamp gives the phone's local week.
WEEK_START_PARAMETER = {
    "name": "weekStart",
    "in": "query",
    "required": True,
    "schema": {"type": "string", "format": "date-time"},
}


@router.post("/invites", status_code=HTTPStatus.CREATED)
def create_invite_code(caller: CallerDep, database: DatabaseDep, now: NowDep) -> Invite:
    """Coaches only. The code works once and expires after 7 days."""
    with database.begin_write() as db_session:
        return invites.create_invite_code(db_session, caller.user_id, now)


@router.post("/invites/redeem", status_code=HTTPStatus.CREATED)
def redeem_invite_code(
    body: RedeemRequest,
    caller: CallerDep,
    database: DatabaseDep,
    limiters: LimitersDep,
    now: NowDep,
) -> CoachLink:
    """A refusal does not consume the code.

    In order of precedence: 404 `invite_code_not_found`, 409 `invite_code_own`,
    409 `invite_code_used`, 410 `invite_code_expired`, 409 `already_linked`.
    """
    with (
        database.begin_write() as db_session,
        limiters.redemption_failures.limit_attempt(caller.user_id),
    ):
        return invites.redeem_invite_code(db_session, caller.user_id, body.code, now)


@router.get("/coach-links")
def list_coach_links(caller: CallerDep, database: DatabaseDep) -> CoachLinkList:
    """The caller's active link as a golfer: zero or one element."""
    with database.begin_read() as db_session:
        return CoachLinkList(links=service.list_coach_links(db_session, caller.user_id))


@router.delete("/coach-links/{link_id}", status_code=HTTPStatus.NO_CONTENT)
def end_coach_link(link_id: str, caller: CallerDep, database: DatabaseDep) -> None:
    """Answers 404 unless the link is active and the caller is its coach or its golfer."""
    with database.begin_write() as db_session:
        service.end_coach_link(db_session, caller.user_id, link_id)


@router.get("/students", openapi_extra={"parameters": [WEEK_START_PARAMETER]})
def list_students(
    caller: CallerDep,
    database: DatabaseDep,
    now: NowDep,
    requested_start: Annotated[
        Timestamp | CalendarDate | None, Query(alias="weekStart", include_in_schema=False)
    ] = None,
) -> StudentList:
    """Coaches only. The actively linked students, oldest link first."""
    week_start = students.resolve_week_start(requested_start, now)
    with database.begin_read() as db_session:
        return StudentList(students=students.list_students(db_session, caller.user_id, week_start))
