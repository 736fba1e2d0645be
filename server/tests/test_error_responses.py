import sqlite3

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from tests.support.api import download_sessions, get_error
from tests.support.database import execute_sql
from tests.support.payloads import build_session, build_sync_entry


@pytest.fixture
def failed_upload_response(app, golfer_client, database_path):
    """The response to an upload whose second putt hits an unexpected database error."""
    execute_sql(
        database_path,
        "CREATE TRIGGER fail_insert BEFORE INSERT ON putts WHEN NEW.seq = 2"
        " BEGIN SELECT RAISE(ABORT, 'injected failure'); END",
    )
    client = TestClient(app, headers=golfer_client.headers, raise_server_exceptions=False)
    entry = build_sync_entry("session", build_session(golfer_client.user_id, putt_count=2))
    return client.post("/sync", json={"entries": [entry]})


def test_unknown_path_is_not_found(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_is_not_allowed(client):
    assert get_error(client.put("/health")) == (405, "method_not_allowed")


def test_unexpected_error_reveals_no_detail(failed_upload_response):
    assert failed_upload_response.status_code == 500
    assert failed_upload_response.json() == {
        "code": "internal_error",
        "message": "unexpected server error",
    }


def test_failed_upload_leaves_no_partial_session(golfer_client, failed_upload_response):
    assert download_sessions(golfer_client) == []


def test_failed_commit_is_not_acknowledged(golfer_client, database):
    @event.listens_for(database.engine, "commit")
    def fail_commit(_connection):
        raise OperationalError("COMMIT", None, sqlite3.OperationalError("disk is full"))

    entry = build_sync_entry("session", build_session(golfer_client.user_id))

    response = golfer_client.post("/sync", json={"entries": [entry]})

    assert get_error(response) == (503, "service_unavailable")


def test_write_lock_timeout_is_service_unavailable(golfer_client, database, monkeypatch):
    monkeypatch.setattr("rollmark_api.database.LOCK_TIMEOUT_SECONDS", 0)

    with database.begin_write():
        response = golfer_client.patch("/me", json={"units": "imperial"})

    assert get_error(response) == (503, "service_unavailable")
