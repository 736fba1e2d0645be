from tests.support.api import (
    create_link,
    download_changes,
    download_sessions,
    end_link,
    list_ids,
    store_session,
    sync_session,
)
from tests.support.payloads import build_session


def test_coach_run_session_reaches_student_with_coach_name(golfer_client, coach_client, link):
    session = store_session(coach_client, golferId=golfer_client.user_id)

    assert download_sessions(golfer_client) == [session | {"runByDisplayName": "Carlos Coach"}]


def test_coach_run_session_is_not_in_coach_history(golfer_client, coach_client, link):
    store_session(coach_client, golferId=golfer_client.user_id)

    assert download_sessions(coach_client) == []


def test_coach_run_session_downloads_again_after_coach_rename(golfer_client, coach_client, link):
    store_session(coach_client, golferId=golfer_client.user_id)
    cursor = download_changes(golfer_client)["nextCursor"]

    coach_client.patch("/me", json={"displayName": "Carlos C"})

    [session] = download_changes(golfer_client, cursor)["sessions"]
    assert session["runByDisplayName"] == "Carlos C"


def test_coach_run_session_is_rejected_after_unlink(golfer_client, coach_client, link):
    session = build_session(golfer_client.user_id, runById=coach_client.user_id)
    end_link(golfer_client, link)

    assert sync_session(coach_client, session) == "coach_link_inactive"


def test_rejected_coach_run_session_is_accepted_after_new_link(golfer_client, coach_client):
    session = build_session(golfer_client.user_id, runById=coach_client.user_id)
    sync_session(coach_client, session)
    create_link(coach_client, golfer_client)

    sync_session(coach_client, session)

    assert list_ids(download_sessions(golfer_client)) == [session["id"]]


def test_replay_of_coach_run_session_is_accepted_after_unlink(golfer_client, coach_client, link):
    session = store_session(coach_client, golferId=golfer_client.user_id)
    end_link(golfer_client, link)

    assert sync_session(coach_client, session) is None
