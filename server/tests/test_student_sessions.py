import pytest

from tests.support.api import (
    get_error,
    list_ids,
    store_session,
    store_sessions,
)

pytestmark = pytest.mark.usefixtures("link")


def test_student_sessions_are_newest_first(coach_client, golfer_client):
    for day in (2, 3, 1):
        store_session(golfer_client, startedAt=f"2027-01-0{day}T09:00:00.000Z", note=str(day))

    page = coach_client.get(f"/students/{golfer_client.user_id}/sessions").json()

    assert [session["note"] for session in page["sessions"]] == ["3", "2", "1"]


def test_student_sessions_are_summaries_without_putts(coach_client, golfer_client):
    expected_summary = store_session(golfer_client) | {"runByDisplayName": None}
    del expected_summary["putts"]

    page = coach_client.get(f"/students/{golfer_client.user_id}/sessions").json()

    assert page == {"sessions": [expected_summary], "nextCursor": None, "hasMore": False}


def test_pages_return_sessions_with_equal_start_once(coach_client, golfer_client):
    sessions = [session for _ in range(5) for session in store_sessions(golfer_client, 50)]
    path = f"/students/{golfer_client.user_id}/sessions"

    first_page = coach_client.get(path).json()
    last_page = coach_client.get(path, params={"cursor": first_page["nextCursor"]}).json()

    listed_ids = list_ids(first_page["sessions"] + last_page["sessions"])
    assert sorted(listed_ids) == sorted(list_ids(sessions))
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)


def test_cursor_with_out_of_range_timestamp_is_rejected(coach_client, golfer_client):
    path = f"/students/{golfer_client.user_id}/sessions"

    response = coach_client.get(path, params={"cursor": f"{2**63}_{golfer_client.user_id}"})

    assert get_error(response) == (422, "validation_failed")
