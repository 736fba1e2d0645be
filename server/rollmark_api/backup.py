"""Creates or restores a backup of the database that DATABASE_URL names."""

import argparse
from contextlib import closing
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import delete, update
from sqlalchemy.exc import OperationalError

from rollmark_api.config import Settings
from rollmark_api.database import Database, build_database_url, copy_database, get_database_path
from rollmark_api.models import AuthToken, User, generate_uuid


def create_backup(database_path: Path, backup_path: Path) -> None:
    if backup_path.exists():
        raise FileExistsError(f"backup_path {backup_path} already exists")
    copy_database(database_path, backup_path)


def invalidate_tokens_and_cursors(database_path: Path) -> None:
    """A backup holds tokens that were revoked since, and revisions that phones have passed."""
    with (
        closing(Database(build_database_url(database_path))) as database,
        database.begin_write() as db_session,
    ):
        db_session.execute(delete(AuthToken))
        db_session.execute(update(User).values(sync_generation=generate_uuid()))


def restore_backup(database_path: Path, backup_path: Path) -> None:
    """Prepare a copy first, so that the backup is unchanged and its tokens are never live."""
    with TemporaryDirectory(dir=database_path.parent) as staging_directory:
        staging_path = Path(staging_directory) / "restore.sqlite3"
        copy_database(backup_path, staging_path)
        try:
            invalidate_tokens_and_cursors(staging_path)
        except OperationalError as error:
            raise OSError(f"cannot restore {backup_path}: {error.orig}") from error
        copy_database(staging_path, database_path)


def main() -> None:
    commands = {"create": create_backup, "restore": restore_backup}
    parser = argparse.ArgumentParser(prog="python -m rollmark_api.backup", description=__doc__)
    parser.add_argument("command", choices=commands)
    parser.add_argument("backup_path", type=Path)
    arguments = parser.parse_args()
    database_path = get_database_path(Settings().database_url)
    try:
        commands[arguments.command](database_path, arguments.backup_path)
    except OSError as error:
        parser.exit(status=1, message=f"error: {error}\n")
    print(f"{arguments.command} complete: database {database_path}, backup {arguments.backup_path}")


if __name__ == "__main__":
    main()
