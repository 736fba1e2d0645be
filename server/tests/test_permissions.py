"""Every operation of the API, called on one golfer's records by each kind of caller."""

from typing import NamedTuple

import pytest
from fastapi.routing import iter_route_contexts


class ExpectedStatuses(NamedTuple):
    anonymous: int
    stranger: int
    unlinked_coach: int
    former_coach: int
    active_coach: int
    owner: int


# A 2xx for an unrelated caller means that the operation applies to that caller's own records.
# GET /plans is called with authored=true, its only form that returns another user's plans.
PERMISSION_MATRIX = {
    "GET /health": ExpectedStatuses(200, 200, 200, 200, 200, 200),
    "POST /auth/signup": ExpectedStatuses(409, 409, 409, 409, 409, 409),
    "POST /auth/login": ExpectedStatuses(401, 401, 401, 401, 401, 401),
    "POST /auth/logout": ExpectedStatuses(401, 204, 204, 204, 204, 204),
    "GET /me": ExpectedStatuses(401, 200, 200, 200, 200, 200),
    "PATCH /me": ExpectedStatuses(401, 200, 200, 200, 200, 200),
    "DELETE /me": ExpectedStatuses(401, 204, 204, 204, 204, 204),
    "PUT /me/password": ExpectedStatuses(401, 204, 204, 204, 204, 204),
    "POST /sync": ExpectedStatuses(401, 200, 200, 200, 200, 200),
    "GET /sessions": ExpectedStatuses(401, 200, 200, 200, 200, 200),
    "GET /sessions/{session_id}": ExpectedStatuses(401, 404, 404, 404, 200, 200),
    "DELETE /sessions/{session_id}": ExpectedStatuses(401, 404, 404, 404, 404, 204),
    "DELETE /balls/{ball_id}": ExpectedStatuses(401, 404, 404, 404, 404, 204),
    "POST /invites": ExpectedStatuses(401, 403, 201, 201, 201, 403),
    "POST /invites/redeem": ExpectedStatuses(401, 409, 409, 409, 409, 409),
    "GET /coach-links": ExpectedStatuses(401, 200, 200, 200, 200, 200),
    "DELETE /coach-links/{link_id}": ExpectedStatuses(401, 404, 404, 404, 204, 204),
    "GET /students": ExpectedStatuses(401, 403, 200, 200, 200, 403),
    "GET /students/{student_id}/sessions": ExpectedStatuses(401, 403, 404, 404, 200, 403),
    "POST /plans": ExpectedStatuses(401, 403, 403, 403, 201, 403),
    "GET /plans": ExpectedStatuses(401, 403, 200, 200, 200, 403),
    "DELETE /plans/{plan_id}": ExpectedStatuses(401, 404, 404, 404, 204, 404),
    "PATCH /plan-items/{item_id}": ExpectedStatuses(401, 404, 404, 404, 404, 200),
}


def test_every_route_has_a_matrix_entry(app):
    operations = {
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        for method in route.methods
    }

    assert operations == set(PERMISSION_MATRIX)


@pytest.mark.parametrize("caller_name", ExpectedStatuses._fields)
def test_statuses_match_the_matrix(scenario, caller_name):
    statuses = {
        operation: scenario.send_request(caller_name, operation).status_code
        for operation in PERMISSION_MATRIX
    }

    assert statuses == {
        operation: getattr(expected_statuses, caller_name)
        for operation, expected_statuses in PERMISSION_MATRIX.items()
    }


@pytest.mark.parametrize("caller_name", ["anonymous", "stranger", "unlinked_coach", "former_coach"])
def test_unrelated_caller_reads_no_record_of_the_owner(scenario, caller_name):
    for operation in PERMISSION_MATRIX:
        response = scenario.send_request(caller_name, operation)

        assert response.is_error or scenario.owner.user_id not in response.text, operation


@pytest.mark.parametrize(
    ("caller_name", "exempt_operations"),
    [
        ("anonymous", set()),
        ("stranger", set()),
        ("unlinked_coach", set()),
        # The owner's records show this coach's name, and this coach's plans go with the account.
        ("former_coach", {"PATCH /me", "DELETE /me"}),
    ],
)
def test_unrelated_caller_changes_no_record_of_the_owner(scenario, caller_name, exempt_operations):
    expected_records = scenario.read_owner_records()

    for operation in sorted(PERMISSION_MATRIX.keys() - exempt_operations):
        scenario.send_request(caller_name, operation)

        assert scenario.read_owner_records() == expected_records, operation
