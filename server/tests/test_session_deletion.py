import pytest

from tests.support.api import (
    download_changes,
    download_sessions,
    list_ids,
    store_session,
    sync_session,
)
from tests.support.database import execute_sql
from tests.support.payloads import build_session


@pytest.fixture
def deleted_session(golfer_client):
    session = store_session(golfer_client)
    golfer_client.delete(f"/sessions/{session['id']}").raise_for_status()
    return session


def test_deleted_session_downloads_only_as_its_id(golfer_client, deleted_session):
    page = download_changes(golfer_client)

    assert (page["sessions"], page["deletedSessionIds"]) == ([], [deleted_session["id"]])


def test_deleted_session_leaves_no_putts(deleted_session, database_path):
    assert execute_sql(database_path, "SELECT * FROM putts") == []


def test_replayed_upload_does_not_restore_deleted_session(golfer_client, deleted_session):
    error_code = sync_session(golfer_client, deleted_session)

    assert error_code is None
    assert download_sessions(golfer_client) == []


def test_repeated_deletion_succeeds(golfer_client, deleted_session):
    response = golfer_client.delete(f"/sessions/{deleted_session['id']}")

    assert response.status_code == 204


def test_upload_that_arrives_after_its_deletion_is_ignored(golfer_client):
    session = build_session(golfer_client.user_id)
    golfer_client.delete(f"/sessions/{session['id']}").raise_for_status()

    sync_session(golfer_client, session)

    assert download_sessions(golfer_client) == []


def test_tombstone_does_not_block_upload_of_another_user(golfer_client, other_golfer_client):
    session = build_session(golfer_client.user_id)
    other_golfer_client.delete(f"/sessions/{session['id']}").raise_for_status()

    sync_session(golfer_client, session)

    assert list_ids(download_sessions(golfer_client)) == [session["id"]]


def test_coach_replay_does_not_restore_deleted_session(golfer_client, coach_client, link):
    session = store_session(coach_client, golferId=golfer_client.user_id)
    golfer_client.delete(f"/sessions/{session['id']}")

    sync_session(coach_client, session)

    assert download_sessions(golfer_client) == []
