"""Races and crashes, against a real server process."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx2
import pytest

from tests.support.api import create_invite_code, end_link, list_students
from tests.support.database import execute_sql
from tests.support.payloads import build_session, build_sign_up, build_sync_entry
from tests.support.server_process import build_auth_headers, run_server, send_concurrently

RACE_COUNT = 10
UPLOAD_COUNT_BEFORE_KILL = 30
MAX_UPLOAD_COUNT = 100
PUTT_COUNTS_QUERY = """
    SELECT id, (SELECT count(*) FROM putts WHERE session_id = practice_sessions.id)
    FROM practice_sessions
"""


@pytest.fixture
def server(database_path):
    with run_server(database_path) as running_server:
        yield running_server


def build_post(server, user_client, path, body):
    headers = build_auth_headers(user_client.token)
    return server.client.build_request("POST", path, json=body, headers=headers)


def build_upload(server, user_client, session):
    body = {"entries": [build_sync_entry("session", session)]}
    return build_post(server, user_client, "/sync", body)


def upload_until_killed(server, user_client, putt_count):
    """Upload from eight threads, send SIGKILL partway, and return the acknowledged session ids."""
    acknowledged_ids = []

    def upload_session(_index):
        session = build_session(user_client.user_id, putt_count=putt_count)
        with suppress(httpx2.TransportError):
            server.client.send(build_upload(server, user_client, session)).raise_for_status()
            acknowledged_ids.append(session["id"])
        if len(acknowledged_ids) >= UPLOAD_COUNT_BEFORE_KILL:
            server.process.kill()

    with ThreadPoolExecutor(max_workers=8) as executor:
        list(executor.map(upload_session, range(MAX_UPLOAD_COUNT)))
    assert UPLOAD_COUNT_BEFORE_KILL <= len(acknowledged_ids) < MAX_UPLOAD_COUNT
    return acknowledged_ids


def test_concurrent_redemptions_of_one_code_create_one_link(
    server, coach_client, golfer_client, other_golfer_client
):
    for _ in range(RACE_COUNT):
        body = {"code": create_invite_code(coach_client)}
        requests = [
            build_post(server, user_client, "/invites/redeem", body)
            for user_client in (golfer_client, other_golfer_client)
        ]

        statuses = send_concurrently(server.client, requests)

        assert sorted(statuses) == [201, 409]
        [student] = list_students(coach_client)
        end_link(coach_client, {"id": student["linkId"]})


def test_concurrent_sign_ups_with_one_email_create_one_account(server):
    body = build_sign_up()
    requests = [server.client.build_request("POST", "/auth/signup", json=body) for _ in range(4)]

    statuses = send_concurrently(server.client, requests)

    assert sorted(statuses) == [201, 409, 409, 409]


def test_more_concurrent_uploads_than_threads_are_all_stored(server, golfer_client, database_path):
    sessions = [build_session(golfer_client.user_id) for _ in range(60)]
    requests = [build_upload(server, golfer_client, session) for session in sessions]

    statuses = send_concurrently(server.client, requests)

    assert statuses == [200] * 60
    assert execute_sql(database_path, "SELECT count(*) FROM practice_sessions") == [(60,)]


def test_sigkill_under_load_leaves_no_lost_or_partial_session(
    server, golfer_client, database, database_path
):
    # Without another open connection, the next one has to recover from the write-ahead log.
    database.close()

    acknowledged_ids = upload_until_killed(server, golfer_client, putt_count=200)

    putt_counts_by_id = dict(execute_sql(database_path, PUTT_COUNTS_QUERY))
    assert set(acknowledged_ids) <= set(putt_counts_by_id)
    assert set(putt_counts_by_id.values()) == {200}
