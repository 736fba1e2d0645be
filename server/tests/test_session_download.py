from tests.support.api import (
    download_changes,
    get_error,
    list_ids,
    store_session,
    store_sessions,
    sync_session,
)
from tests.support.payloads import build_session


def test_cursor_of_empty_history_returns_later_sessions(golfer_client):
    cursor = download_changes(golfer_client)["nextCursor"]

    session = store_session(golfer_client)

    assert list_ids(download_changes(golfer_client, cursor)["sessions"]) == [session["id"]]


def test_current_cursor_returns_an_empty_page(golfer_client):
    store_session(golfer_client)
    cursor = download_changes(golfer_client)["nextCursor"]

    page = download_changes(golfer_client, cursor)

    assert page == {"sessions": [], "deletedSessionIds": [], "nextCursor": cursor, "hasMore": False}


def test_cursor_returns_a_later_upload_with_an_earlier_start(golfer_client):
    store_session(golfer_client, startedAt="2027-01-05T09:00:00.000Z")
    cursor = download_changes(golfer_client)["nextCursor"]

    session = store_session(golfer_client, startedAt="2026-01-05T09:00:00.000Z")

    assert list_ids(download_changes(golfer_client, cursor)["sessions"]) == [session["id"]]


def test_pages_return_each_session_once_in_upload_order(golfer_client):
    sessions = store_sessions(golfer_client, 50)

    first_page = download_changes(golfer_client)
    last_page = download_changes(golfer_client, first_page["nextCursor"])

    assert list_ids(first_page["sessions"] + last_page["sessions"]) == list_ids(sessions)
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)


def test_deletion_between_pages_is_in_the_next_page(golfer_client):
    sessions = store_sessions(golfer_client, 26)
    cursor = download_changes(golfer_client)["nextCursor"]
    golfer_client.delete(f"/sessions/{sessions[0]['id']}")

    page = download_changes(golfer_client, cursor)

    assert list_ids(page["sessions"]) == [sessions[25]["id"]]
    assert page["deletedSessionIds"] == [sessions[0]["id"]]


def test_malformed_cursor_is_rejected(golfer_client):
    response = golfer_client.get("/sessions", params={"cursor": "yesterday"})

    assert get_error(response) == (422, "validation_failed")


def test_download_is_compressed(golfer_client):
    store_session(golfer_client)

    response = golfer_client.get("/sessions", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"


def test_session_lists_putts_in_seq_order(golfer_client):
    session = build_session(golfer_client.user_id, putt_count=3)
    session["putts"].reverse()
    sync_session(golfer_client, session)

    response = golfer_client.get(f"/sessions/{session['id']}")

    assert [putt["seq"] for putt in response.json()["putts"]] == [1, 2, 3]


def test_unknown_session_is_not_found(golfer_client):
    assert get_error(golfer_client.get("/sessions/unknown")) == (404, "not_found")
