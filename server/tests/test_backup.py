import pytest

from rollmark_api.backup import create_backup, restore_backup
from tests.support.api import (
    download_changes,
    download_sessions,
    get_error,
    list_ids,
    log_in_again,
    store_session,
    store_sessions,
)
from tests.support.database import dump_database, execute_sql


@pytest.fixture
def backup_path(tmp_path):
    return tmp_path / "backup.sqlite3"


def test_restore_returns_to_the_state_of_the_backup(golfer_client, database_path, backup_path):
    session = store_session(golfer_client)
    create_backup(database_path, backup_path)
    golfer_client.delete(f"/sessions/{session['id']}")
    store_session(golfer_client)

    restore_backup(database_path, backup_path)

    assert download_sessions(log_in_again(golfer_client)) == [session | {"runByDisplayName": None}]


def test_restore_revokes_every_token(golfer_client, database_path, backup_path):
    create_backup(database_path, backup_path)

    restore_backup(database_path, backup_path)

    assert get_error(golfer_client.get("/me")) == (401, "unauthorized")


def test_cursor_from_before_restore_misses_no_session(golfer_client, database_path, backup_path):
    create_backup(database_path, backup_path)
    store_sessions(golfer_client, 2)
    stale_cursor = download_changes(golfer_client)["nextCursor"]
    restore_backup(database_path, backup_path)
    new_client = log_in_again(golfer_client)
    sessions = store_sessions(new_client, 3)

    page = download_changes(new_client, stale_cursor)

    assert list_ids(page["sessions"]) == list_ids(sessions)


def test_restore_creates_missing_database(golfer_client, database_path, backup_path, tmp_path):
    new_database_path = tmp_path / "new.sqlite3"
    create_backup(database_path, backup_path)

    restore_backup(new_database_path, backup_path)

    assert ("golfer@example.com",) in execute_sql(new_database_path, "SELECT email FROM users")


def test_restore_leaves_backup_unchanged(golfer_client, database_path, backup_path):
    create_backup(database_path, backup_path)
    expected_content = backup_path.read_bytes()

    restore_backup(database_path, backup_path)

    assert backup_path.read_bytes() == expected_content


@pytest.mark.parametrize("byte_count", [0, 10, 20_000])
def test_truncated_backup_is_not_restored(golfer_client, database_path, backup_path, byte_count):
    create_backup(database_path, backup_path)
    backup_path.write_bytes(backup_path.read_bytes()[:byte_count])
    expected_dump = dump_database(database_path)

    with pytest.raises(OSError, match=r"backup\.sqlite3"):
        restore_backup(database_path, backup_path)

    assert dump_database(database_path) == expected_dump


def test_backup_does_not_overwrite_existing_file(database_path, backup_path):
    backup_path.touch()

    with pytest.raises(FileExistsError):
        create_backup(database_path, backup_path)


def test_backup_of_missing_database_fails(tmp_path, backup_path):
    with pytest.raises(FileNotFoundError):
        create_backup(tmp_path / "missing.sqlite3", backup_path)
