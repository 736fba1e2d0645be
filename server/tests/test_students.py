from unittest.mock import Mock

import pytest
from sqlalchemy import event

from tests.support.api import (
    create_link,
    create_plan,
    end_link,
    list_students,
    sign_up_user,
    store_session,
)
from tests.support.payloads import build_plan_item

pytestmark = pytest.mark.usefixtures("link")


def create_plan_with_due_dates(coach_client, golfer_client, *due_dates):
    items = [build_plan_item(dueDate=due_date) for due_date in due_dates]
    return create_plan(coach_client, golfer_client.user_id, items=items)


def count_student_list_queries(database, coach_client):
    statement_listener = Mock()
    event.listen(database.engine, "after_cursor_execute", statement_listener)
    list_students(coach_client)
    event.remove(database.engine, "after_cursor_execute", statement_listener)
    return statement_listener.call_count


def test_new_student_has_no_activity(coach_client, golfer_client, link):
    assert list_students(coach_client) == [
        {
            "id": golfer_client.user_id,
            "displayName": "Grace Golfer",
            "linkId": link["id"],
            "linkedAt": "2027-01-06T12:00:00.000Z",
            "lastSession": None,
            "weekSessionCount": 0,
            "nextDueDate": None,
        }
    ]


def test_last_session_is_the_one_started_last(coach_client, golfer_client):
    store_session(golfer_client, startedAt="2027-01-05T09:00:00.000Z", note="newer")
    store_session(golfer_client, startedAt="2027-01-01T09:00:00.000Z", note="older")

    assert list_students(coach_client)[0]["lastSession"]["note"] == "newer"


@pytest.mark.parametrize(
    ("query_parameters", "expected_count"),
    [
        ({"weekStart": "2027-01-04T08:00:00.000Z"}, 1),
        ({"weekStart": "2027-01-04T08:00:00.001Z"}, 0),
        ({"weekStart": "2027-01-04T00:00:00-08:00"}, 1),
        ({"weekStart": "2027-01-03"}, 3),
        ({}, 2),
    ],
    ids=["inclusive", "one-millisecond-later", "offset", "date", "default-is-monday-utc"],
)
def test_week_session_count_begins_at_week_start(
    coach_client, golfer_client, query_parameters, expected_count
):
    for started_at in ("2027-01-03T23:59:59.999Z", "2027-01-04T00:00:00Z", "2027-01-04T08:00:00Z"):
        store_session(golfer_client, startedAt=started_at)

    response = coach_client.get("/students", params=query_parameters)

    assert response.json()["students"][0]["weekSessionCount"] == expected_count


def test_activity_is_not_attributed_to_other_students(
    coach_client, golfer_client, other_golfer_client
):
    create_link(coach_client, other_golfer_client)
    store_session(other_golfer_client)
    create_plan_with_due_dates(coach_client, other_golfer_client, "2027-01-10")

    students_by_id = {student["id"]: student for student in list_students(coach_client)}

    student = students_by_id[golfer_client.user_id]
    assert student["lastSession"] is None
    assert student["weekSessionCount"] == 0
    assert student["nextDueDate"] is None


def test_next_due_date_is_earliest_of_items_not_done(coach_client, golfer_client):
    plan = create_plan_with_due_dates(
        coach_client, golfer_client, "2027-01-02", "2027-01-20", None, "2027-01-10"
    )

    golfer_client.patch(f"/plan-items/{plan['items'][0]['id']}", json={"done": True})

    assert list_students(coach_client)[0]["nextDueDate"] == "2027-01-10"


def test_next_due_date_ignores_plans_of_former_coach(
    coach_client, other_coach_client, golfer_client, link
):
    create_plan_with_due_dates(coach_client, golfer_client, "2027-01-10")
    end_link(golfer_client, link)

    create_link(other_coach_client, golfer_client)

    assert list_students(other_coach_client)[0]["nextDueDate"] is None


def test_query_count_does_not_grow_with_students(client, coach_client, database):
    query_count_for_one_student = count_student_list_queries(database, coach_client)
    for _ in range(4):
        student_client = sign_up_user(client)
        create_link(coach_client, student_client)
        store_session(coach_client, golferId=student_client.user_id)
        create_plan(coach_client, student_client.user_id)

    query_count_for_five_students = count_student_list_queries(database, coach_client)

    assert query_count_for_five_students == query_count_for_one_student == 6
