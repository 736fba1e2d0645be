from datetime import timedelta
from unittest.mock import ANY

import pytest

from tests.support.api import create_link, create_plan, end_link, get_error, list_plans
from tests.support.payloads import build_plan, build_plan_item

pytestmark = pytest.mark.usefixtures("link")


@pytest.fixture
def plan(coach_client, golfer_client, link):
    return create_plan(coach_client, golfer_client.user_id)


def test_create_returns_plan_with_items(coach_client, golfer_client):
    item = build_plan_item(dueDate="2027-01-10")
    body = build_plan(golfer_client.user_id, note="Die it at the hole", items=[item])

    response = coach_client.post("/plans", json=body)

    expected_progress = {"done": False, "completedRoundCount": 0, "bestScore": None}
    assert response.status_code == 201
    assert response.json() == body | {
        "coachId": coach_client.user_id,
        "coachDisplayName": "Carlos Coach",
        "createdAt": "2027-01-06T12:00:00.000Z",
        "items": [item | {"id": ANY, "planId": body["id"]} | expected_progress],
    }


def test_omitted_note_is_empty(coach_client, golfer_client):
    body = build_plan(golfer_client.user_id)
    del body["note"]

    response = coach_client.post("/plans", json=body)

    assert response.json()["note"] == ""


@pytest.mark.parametrize("field_name", ["targetDistanceM", "dueDate"])
def test_omitted_item_field_is_null(coach_client, golfer_client, field_name):
    items = [{"mode": "startLine", "reps": 1}]

    plan = create_plan(coach_client, golfer_client.user_id, items=items)

    assert plan["items"][0][field_name] is None


def test_thirty_items_keep_their_order(coach_client, golfer_client):
    target_distances = [20 - index / 2 for index in range(30)]
    items = [build_plan_item(targetDistanceM=distance) for distance in target_distances]

    plan = create_plan(coach_client, golfer_client.user_id, items=items)

    assert [item["targetDistanceM"] for item in plan["items"]] == target_distances


def test_plan_at_the_limits_is_accepted(coach_client, golfer_client):
    item = build_plan_item(mode="startLine", targetDistanceM=None, reps=20)
    body = build_plan(golfer_client.user_id, title="x" * 120, note="x" * 1000, items=[item])

    assert coach_client.post("/plans", json=body).status_code == 201


@pytest.mark.parametrize(
    "overrides",
    [
        {"title": " "},
        {"title": "x" * 121},
        {"note": "x" * 1001},
        {"items": []},
        {"items": [build_plan_item()] * 31},
        {"items": [build_plan_item(reps=0)]},
        {"items": [build_plan_item(reps=21)]},
        {"items": [build_plan_item(mode="free")]},
        {"items": [build_plan_item(mode="distance", targetDistanceM=None)]},
        {"items": [build_plan_item(dueDate="0001-01-01")]},
    ],
    ids="-".join,
)
def test_invalid_plan_is_rejected(coach_client, golfer_client, overrides):
    response = coach_client.post("/plans", json=build_plan(golfer_client.user_id, **overrides))

    assert get_error(response) == (422, "validation_failed")


def test_replay_creates_no_second_plan(coach_client, golfer_client, plan):
    create_plan(coach_client, golfer_client.user_id, id=plan["id"])

    assert list_plans(golfer_client) == [plan]


def test_plan_id_of_another_coach_is_rejected(other_coach_client, other_golfer_client, plan):
    create_link(other_coach_client, other_golfer_client)
    body = build_plan(other_golfer_client.user_id, id=plan["id"])

    response = other_coach_client.post("/plans", json=body)

    assert get_error(response) == (409, "id_conflict")


def test_plan_for_unlinked_golfer_is_rejected(coach_client, other_golfer_client):
    response = coach_client.post("/plans", json=build_plan(other_golfer_client.user_id))

    assert get_error(response) == (403, "coach_link_inactive")


def test_plans_are_listed_newest_first(coach_client, golfer_client, clock):
    for title in ("first", "second", "third"):
        create_plan(coach_client, golfer_client.user_id, title=title)
        clock.advance_time(timedelta(minutes=1))

    assert [plan["title"] for plan in list_plans(golfer_client)] == ["third", "second", "first"]


def test_coach_lists_authored_plans(coach_client, plan):
    assert list_plans(coach_client, authored=True) == [plan]


def test_authored_plan_is_not_assigned_to_the_coach(coach_client, plan):
    assert list_plans(coach_client) == []


def test_authored_plans_require_coach_role(golfer_client):
    response = golfer_client.get("/plans", params={"authored": True})

    assert get_error(response) == (403, "coach_role_required")


def test_golfer_keeps_plans_after_unlink(golfer_client, link, plan):
    end_link(golfer_client, link)

    assert list_plans(golfer_client) == [plan]


def test_coach_lists_no_plans_after_unlink(coach_client, golfer_client, link, plan):
    end_link(golfer_client, link)

    assert list_plans(coach_client, authored=True) == []


def test_former_coach_cannot_delete_own_plan(coach_client, golfer_client, link, plan):
    end_link(golfer_client, link)

    response = coach_client.delete(f"/plans/{plan['id']}")

    assert get_error(response) == (404, "not_found")


def test_new_coach_lists_no_plans_of_former_coach(other_coach_client, golfer_client, link, plan):
    end_link(golfer_client, link)

    create_link(other_coach_client, golfer_client)

    assert list_plans(other_coach_client, authored=True) == []


def test_deleted_plan_is_not_listed(coach_client, golfer_client, plan):
    coach_client.delete(f"/plans/{plan['id']}")

    assert list_plans(golfer_client) == []
