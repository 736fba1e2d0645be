from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx2

from tests.support.api import sync_session
from tests.support.database import execute_sql
from tests.support.payloads import build_session
from tests.support.server_process import build_auth_headers, run_server

UPLOAD_COUNT_BEFORE_KILL = 30
MAX_UPLOAD_COUNT = 100
PUTT_COUNTS_QUERY = """
    SELECT id, (SELECT count(*) FROM putts WHERE session_id = practice_sessions.id)
    FROM practice_sessions
"""


def upload_until_killed(server, user_client, putt_count):
    """Upload from eight threads, send SIGKILL partway, and return the acknowledged session ids."""
    server.client.headers.update(build_auth_headers(user_client.token))
    acknowledged_ids = []

    def upload_session(_index):
        session = build_session(user_client.user_id, putt_count=putt_count)
        with suppress(httpx2.TransportError):
            assert sync_session(server.client, session) is None
            acknowledged_ids.append(session["id"])
        if len(acknowledged_ids) >= UPLOAD_COUNT_BEFORE_KILL:
            server.process.kill()

    with ThreadPoolExecutor(max_workers=8) as executor:
        list(executor.map(upload_session, range(MAX_UPLOAD_COUNT)))
    assert UPLOAD_COUNT_BEFORE_KILL <= len(acknowledged_ids) < MAX_UPLOAD_COUNT
    return acknowledged_ids


def test_sigkill_under_load_leaves_no_lost_or_partial_session(golfer_client, database_path):
    with run_server(database_path) as server:
        acknowledged_ids = upload_until_killed(server, golfer_client, putt_count=200)

    putt_counts_by_id = dict(execute_sql(database_path, PUTT_COUNTS_QUERY))
    assert set(acknowledged_ids) <= set(putt_counts_by_id)
    assert set(putt_counts_by_id.values()) == {200}
