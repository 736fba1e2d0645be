import pytest

from tests.support.api import (
    create_plan,
    download_sessions,
    list_plans,
    store_session,
    store_sessions,
    sync_session,
)
from tests.support.payloads import build_plan_item, generate_id


@pytest.fixture
def item(coach_client, golfer_client, link):
    """The first of two plan items. It needs two rounds."""
    items = [build_plan_item(reps=2), build_plan_item(reps=1)]
    return create_plan(coach_client, golfer_client.user_id, items=items)["items"][0]


def store_rounds(client, item, round_count, score=70, **overrides):
    drill_fields = {"mode": "distance", "targetDistanceM": 3, "score": score}
    return store_sessions(client, round_count, planItemId=item["id"], **drill_fields, **overrides)


def fetch_item(golfer_client, index=0):
    return list_plans(golfer_client)[0]["items"][index]


def patch_item(client, item, *, done):
    return client.patch(f"/plan-items/{item['id']}", json={"done": done}).raise_for_status().json()


def test_golfer_marks_item_done(golfer_client, item):
    assert patch_item(golfer_client, item, done=True) == item | {"done": True}


def test_golfer_clears_done(golfer_client, item):
    patch_item(golfer_client, item, done=True)

    patch_item(golfer_client, item, done=False)

    assert fetch_item(golfer_client)["done"] is False


def test_round_below_reps_is_counted_without_setting_done(golfer_client, item):
    store_rounds(golfer_client, item, 1, score=70)

    expected_progress = {"completedRoundCount": 1, "bestScore": 70, "done": False}
    assert fetch_item(golfer_client) == item | expected_progress


def test_round_that_reaches_reps_sets_done(golfer_client, item):
    store_rounds(golfer_client, item, 1)

    store_rounds(golfer_client, item, 1, score=0)

    assert fetch_item(golfer_client)["done"] is True


def test_batch_that_passes_reps_sets_done(golfer_client, item):
    store_rounds(golfer_client, item, 3)

    assert fetch_item(golfer_client)["done"] is True


def test_round_beyond_reps_leaves_cleared_item_cleared(golfer_client, item):
    store_rounds(golfer_client, item, 2)
    patch_item(golfer_client, item, done=False)

    store_rounds(golfer_client, item, 1)

    assert fetch_item(golfer_client)["done"] is False


def test_rounds_do_not_affect_another_item(golfer_client, item):
    store_rounds(golfer_client, item, 2)

    second_item = fetch_item(golfer_client, index=1)
    assert (second_item["completedRoundCount"], second_item["done"]) == (0, False)


def test_rounds_of_another_item_do_not_count_toward_done(golfer_client, item):
    store_rounds(golfer_client, fetch_item(golfer_client, index=1), 1)

    store_rounds(golfer_client, item, 1)

    assert fetch_item(golfer_client)["done"] is False


def test_best_score_is_the_highest_round(golfer_client, item):
    for score in (60, 85, 70):
        store_rounds(golfer_client, item, 1, score=score)

    assert fetch_item(golfer_client)["bestScore"] == 85


def test_drills_ended_early_are_not_counted(golfer_client, item):
    store_rounds(golfer_client, item, 2, score=None)

    assert fetch_item(golfer_client) == item


def test_replayed_round_is_counted_once(golfer_client, item):
    [session] = store_rounds(golfer_client, item, 1)

    sync_session(golfer_client, session)

    assert fetch_item(golfer_client)["completedRoundCount"] == 1


def test_coach_run_round_is_counted(golfer_client, coach_client, item):
    store_rounds(coach_client, item, 1, golferId=golfer_client.user_id)

    assert fetch_item(golfer_client)["completedRoundCount"] == 1


@pytest.mark.parametrize("item_id", [generate_id(), "item-1"], ids=["uuid", "other-format"])
def test_unknown_plan_item_id_is_stored_as_null(golfer_client, item_id):
    store_session(golfer_client, planItemId=item_id)

    assert download_sessions(golfer_client)[0]["planItemId"] is None


def test_rounds_of_another_user_leave_item_unchanged(golfer_client, other_golfer_client, item):
    store_rounds(other_golfer_client, item, 2)

    assert fetch_item(golfer_client) == item


def test_deleting_plan_keeps_its_sessions(golfer_client, coach_client, item):
    store_rounds(golfer_client, item, 1)

    coach_client.delete(f"/plans/{item['planId']}")

    assert [session["planItemId"] for session in download_sessions(golfer_client)] == [None]
