"""Simultaneous requests to a real server process."""

import pytest

from rollmark_api.database import copy_database
from tests.support.api import create_invite_code, end_link, list_students
from tests.support.database import execute_sql
from tests.support.payloads import build_session, build_sign_up, build_sync_entry
from tests.support.server_process import build_auth_headers, run_server, send_concurrently

RACE_COUNT = 10


@pytest.fixture(scope="module")
def server_database_path(tmp_path_factory):
    return tmp_path_factory.mktemp("server") / "rollmark.sqlite3"


@pytest.fixture(scope="module")
def server(server_database_path):
    with run_server(server_database_path) as running_server:
        yield running_server


@pytest.fixture(autouse=True)
def database_path(database_path, server_database_path):
    """Reset the server's database, and make the in-process clients use it too."""
    copy_database(database_path, server_database_path)
    return server_database_path


def build_post(server, user_client, path, body):
    headers = build_auth_headers(user_client.token)
    return server.client.build_request("POST", path, json=body, headers=headers)


def build_upload(server, user_client):
    body = {"entries": [build_sync_entry("session", build_session(user_client.user_id))]}
    return build_post(server, user_client, "/sync", body)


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
    requests = [build_upload(server, golfer_client) for _ in range(60)]

    statuses = send_concurrently(server.client, requests)

    assert statuses == [200] * 60
    assert execute_sql(database_path, "SELECT count(*) FROM practice_sessions") == [(60,)]
