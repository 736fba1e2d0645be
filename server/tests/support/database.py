import sqlite3
from contextlib import closing
from pathlib import Path

from alembic import command
from alembic.config import Config

from rollmark_api.config import SERVER_DIRECTORY
from rollmark_api.database import build_database_url


def create_alembic_config(database_path: Path) -> Config:
    attributes = {"database_url": build_database_url(database_path)}
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes=attributes)


def migrate_database(database_path: Path, revision: str = "head") -> None:
    command.upgrade(create_alembic_config(database_path), revision)


def execute_sql(database_path: Path, statement: str) -> list[tuple[object, ...]]:
    with closing(sqlite3.connect(database_path)) as connection, connection:
        return connection.execute(statement).fetchall()


def dump_database(database_path: Path) -> str:
    """Return the schema and every row as SQL text."""
    with closing(sqlite3.connect(database_path)) as connection:
        return "\n".join(connection.iterdump())
