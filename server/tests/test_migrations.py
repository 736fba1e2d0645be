import pytest
from alembic import command
from sqlalchemy.exc import OperationalError

from rollmark_api.security import hash_token
from tests.support.database import (
    create_alembic_config,
    dump_database,
    execute_sql,
    migrate_database,
)
from tests.support.server_process import build_auth_headers

USER_ID = "00000000-0000-4000-8000-000000000001"
SESSION_ID = "00000000-0000-4000-8000-000000000002"
PUTT_ID = "00000000-0000-4000-8000-000000000003"
TOKEN = "token-issued-at-revision-0001"

VALUES_BY_TABLE_AT_0001 = {
    "users": f"'{USER_ID}', 'ada@example.com', 'hash', 'Ada', 'golfer', 'metric', 0, 2, 'initial'",
    "auth_tokens": f"'{hash_token(TOKEN)}', '{USER_ID}', 1814000000000",
    "balls": f"'{USER_ID}', 'C4:7F', 'Rollmark', '1.4.0', 80, 1799139600000",
    "practice_sessions": (
        f"'{SESSION_ID}', '{USER_ID}', '{USER_ID}', 1, 'startLine', 10, 'indoor', NULL, 'Café',"
        " 1799139600000, 1799140200000, 1, NULL, 1.5, -1.3, 1.3, NULL, 0, '[\"startLine\"]'"
    ),
    "putts": f"'{SESSION_ID}', 1, '{PUTT_ID}', 7, 1.5, 1.2, 45, -1.3, 2.05, 3, 0, 1799139660000",
    "session_tombstones": f"'deleted-session', '{USER_ID}', 2",
}


@pytest.fixture
def database_path(tmp_path):
    """A database at revision 0001 with a row in every table."""
    path = tmp_path / "rollmark.sqlite3"
    migrate_database(path, "0001")
    for table_name, values in VALUES_BY_TABLE_AT_0001.items():
        execute_sql(path, f"INSERT INTO {table_name} VALUES ({values})")
    return path


def read_rows(database_path):
    return {
        table_name: execute_sql(database_path, f"SELECT * FROM {table_name}")
        for table_name in VALUES_BY_TABLE_AT_0001
    }


def test_upgrade_keeps_every_row(database_path):
    expected_rows = read_rows(database_path)
    [session_row] = expected_rows["practice_sessions"]
    expected_rows["practice_sessions"] = [(*session_row, None)]  # The new plan_item_id.

    migrate_database(database_path)

    assert read_rows(database_path) == expected_rows


def test_upgraded_database_serves_its_session(database_path, client):
    migrate_database(database_path)

    session = client.get(f"/sessions/{SESSION_ID}", headers=build_auth_headers(TOKEN)).json()

    assert session["startedAt"] == "2027-01-05T09:00:00.000Z"
    assert [putt["id"] for putt in session["putts"]] == [PUTT_ID]


def test_downgrade_keeps_every_row(database_path):
    expected_rows = read_rows(database_path)
    migrate_database(database_path)

    command.downgrade(create_alembic_config(database_path), "0001")

    assert read_rows(database_path) == expected_rows


def test_failed_upgrade_changes_nothing(database_path):
    execute_sql(database_path, "CREATE TABLE plan_items (conflicting_column)")
    expected_dump = dump_database(database_path)

    with pytest.raises(OperationalError, match="plan_items already exists"):
        migrate_database(database_path)

    assert dump_database(database_path) == expected_dump
