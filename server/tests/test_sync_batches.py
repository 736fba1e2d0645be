from unittest.mock import ANY

from tests.support.api import (
    download_sessions,
    get_error,
    sync_entries,
    sync_session,
)
from tests.support.payloads import build_session, build_sync_entry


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
