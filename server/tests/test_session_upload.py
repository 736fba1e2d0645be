from tests.support.api import (
    download_sessions,
    store_session,
    sync_entries,
    sync_session,
)
from tests.support.database import dump_database
from tests.support.payloads import build_session, build_sync_entry


def test_uploaded_session_downloads_unchanged(golfer_client):
    session = store_session(golfer_client, note=' Café "green"\n=1+1 ⛳ ')

    assert download_sessions(golfer_client) == [session | {"runByDisplayName": None}]


def test_replay_is_accepted_and_changes_nothing(golfer_client, database_path):
    session = store_session(golfer_client)
    expected_dump = dump_database(database_path)

    error_code = sync_session(golfer_client, session | {"note": "edited"})

    assert error_code is None
    assert dump_database(database_path) == expected_dump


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
    expected_dump = dump_database(database_path)

    error_code = sync_session(other_golfer_client, session)

    assert error_code == "id_conflict"
    assert dump_database(database_path) == expected_dump
