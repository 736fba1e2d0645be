from unittest.mock import ANY

from tests.support.api import (
    create_link,
    download_changes,
    download_sessions,
    end_link,
    get_error,
    list_ids,
    store_session,
    sync_entries,
    sync_session,
)
from tests.support.database import dump_database
from tests.support.payloads import build_session, build_sync_entry


def test_uploaded_session_downloads_unchanged(golfer_client):
    session = store_session(golfer_client, note=' Café "green"\n=1+1 ⛳ ')

    assert download_sessions(golfer_client) == [session | {"runByDisplayName": None}]


def test_each_entry_has_a_result_under_its_id(golfer_client):
    entries = [
        {"id": "first", "entity": "session", "payload": {}},
        {"id": "second", "entity": "session", "payload": build_session(golfer_client.user_id)},
    ]

    response = golfer_client.post("/sync", json={"entries": entries})

    assert response.json()["results"] == [
        {
            "id": "first",
            "status": "rejected",
            "errorCode": "validation_failed",
            "errorMessage": ANY,
        },
        {"id": "second", "status": "accepted", "errorCode": None},
    ]


def test_entries_around_rejected_ones_are_stored(golfer_client, other_golfer_client):
    sessions = [
        build_session(golfer_client.user_id, note="first"),
        build_session(golfer_client.user_id, stimp=20),
        build_session(other_golfer_client.user_id),
        build_session(golfer_client.user_id, note="last"),
    ]

    sync_entries(golfer_client, *(build_sync_entry("session", session) for session in sessions))

    assert [session["note"] for session in download_sessions(golfer_client)] == ["first", "last"]


def test_rejected_result_names_the_invalid_field(golfer_client):
    entry = build_sync_entry("session", build_session(golfer_client.user_id, stimp=20))

    [result] = golfer_client.post("/sync", json={"entries": [entry]}).json()["results"]

    expected_message = "session.payload.stimp: Input should be less than or equal to 14"
    assert result["errorMessage"] == expected_message


def test_rejection_is_logged_with_the_invalid_field(golfer_client, caplog):
    sync_session(golfer_client, build_session(golfer_client.user_id, stimp=20))

    assert "payload.stimp: Input should be less than or equal to 14" in caplog.text


def test_unknown_entity_is_rejected(golfer_client):
    assert sync_entries(golfer_client, build_sync_entry("club", {})) == ["validation_failed"]


def test_entry_without_id_fails_the_request(golfer_client):
    response = golfer_client.post("/sync", json={"entries": [{"entity": "session"}]})

    assert get_error(response) == (422, "validation_failed")


def test_batch_of_51_entries_fails_the_request(golfer_client):
    entry = build_sync_entry("session", build_session(golfer_client.user_id))

    response = golfer_client.post("/sync", json={"entries": [entry] * 51})

    assert get_error(response) == (422, "validation_failed")


def test_replay_is_accepted_and_changes_nothing(golfer_client, database_path):
    session = store_session(golfer_client)
    dump_before_replay = dump_database(database_path)

    error_code = sync_session(golfer_client, session | {"note": "edited"})

    assert error_code is None
    assert dump_database(database_path) == dump_before_replay


def test_session_repeated_within_a_batch_is_stored_once(golfer_client):
    entry = build_sync_entry("session", build_session(golfer_client.user_id))

    error_codes = sync_entries(golfer_client, entry, entry)

    assert error_codes == [None, None]
    assert len(download_sessions(golfer_client)) == 1


def test_upload_with_foreign_run_by_id_is_rejected(golfer_client, coach_client, link):
    session = build_session(golfer_client.user_id, runById=coach_client.user_id)

    assert sync_session(golfer_client, session) == "ownership_mismatch"


def test_coach_cannot_upload_a_session_as_run_by_the_student(golfer_client, coach_client, link):
    session = build_session(golfer_client.user_id)

    assert sync_session(coach_client, session) == "ownership_mismatch"


def test_upload_with_foreign_golfer_id_is_rejected(golfer_client, other_golfer_client):
    session = build_session(golfer_client.user_id, runById=other_golfer_client.user_id)

    error_code = sync_session(other_golfer_client, session)

    assert error_code == "coach_link_inactive"
    assert download_sessions(golfer_client) == []


def test_student_cannot_upload_for_their_coach(golfer_client, coach_client, link):
    session = build_session(coach_client.user_id, runById=golfer_client.user_id)

    assert sync_session(golfer_client, session) == "coach_link_inactive"


def test_upload_with_foreign_session_id_is_rejected(
    golfer_client, other_golfer_client, database_path
):
    session = build_session(other_golfer_client.user_id, id=store_session(golfer_client)["id"])
    dump_before_upload = dump_database(database_path)

    error_code = sync_session(other_golfer_client, session)

    assert error_code == "id_conflict"
    assert dump_database(database_path) == dump_before_upload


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
