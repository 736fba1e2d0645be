"""Connections and transactions. Everything specific to SQLite is in this module."""

import sqlite3
import threading
from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path

from sqlalchemy import Connection, Engine, Index, create_engine, event, make_url, text
from sqlalchemy.orm import Session, sessionmaker

from rollmark_api.errors import ApiError, ErrorCode

# In this codebase a plain "session" is a practice session.
DatabaseSession = Session

# Below the app's 10 s request timeout, so that an overloaded server still answers.
LOCK_TIMEOUT_SECONDS = 8


def create_database_engine(database_url: str, *, enforce_foreign_keys: bool = True) -> Engine:
    # hide_parameters keeps e-mails and hashes out of logged SQL errors.
    engine = create_engine(database_url, hide_parameters=True)

    @event.listens_for(engine, "connect")
    def configure_connection(connection: sqlite3.Connection, _pool_entry: object) -> None:
        # The driver's implicit BEGIN leaves SELECT, SAVEPOINT and DDL outside the transaction.
        connection.isolation_level = None
        connection.execute(f"PRAGMA busy_timeout = {LOCK_TIMEOUT_SECONDS * 1000}")
        connection.execute("PRAGMA journal_mode = WAL")
        connection.execute("PRAGMA synchronous = FULL")
        connection.execute(f"PRAGMA foreign_keys = {'ON' if enforce_foreign_keys else 'OFF'}")

    @event.listens_for(engine, "begin")
    def emit_begin(connection: Connection) -> None:
        begin_mode = connection.get_execution_options().get("begin_mode", "DEFERRED")
        connection.exec_driver_sql(f"BEGIN {begin_mode}")

    return engine


class Database:
    def __init__(self, database_url: str) -> None:
        self.engine = create_database_engine(database_url)
        # A deferred transaction that reads and then writes fails at once, ignoring busy_timeout,
        # if another connection has written in between.
        write_engine = self.engine.execution_options(begin_mode="IMMEDIATE")
        self._read_session_factory = sessionmaker(self.engine)
        self._write_session_factory = sessionmaker(write_engine)
        # SQLite's busy handler polls, which starves writers under load; a lock queues them.
        self._write_lock = threading.Lock()

    @contextmanager
    def begin_read(self) -> Iterator[DatabaseSession]:
        """Yield a session on one consistent snapshot. Nothing is committed."""
        with self._read_session_factory() as db_session:
            yield db_session

    @contextmanager
    def begin_write(self) -> Iterator[DatabaseSession]:
        """Yield a session that commits when the block ends and rolls back when it raises."""
        if not self._write_lock.acquire(timeout=LOCK_TIMEOUT_SECONDS):
            raise ApiError(
                ErrorCode.SERVICE_UNAVAILABLE,
                f"write lock not acquired within {LOCK_TIMEOUT_SECONDS} s",
            )
        try:
            with self._write_session_factory.begin() as db_session:
                yield db_session
        finally:
            self._write_lock.release()

    def close(self) -> None:
        self.engine.dispose()


def build_database_url(database_path: Path) -> str:
    return f"sqlite:///{database_path}"


def get_database_path(database_url: str) -> Path:
    return Path(make_url(database_url).database or "")


def check_integrity(connection: sqlite3.Connection) -> None:
    (check_result,) = connection.execute("PRAGMA quick_check(1)").fetchone()
    if check_result != "ok":
        raise sqlite3.DatabaseError(f"integrity check failed: {check_result}")


def copy_database(source_path: Path, destination_path: Path) -> None:
    """Replace the destination's content with a snapshot of the source, in one transaction.

    Both files may be in use. A corrupt source raises and leaves the destination unchanged.
    """
    if not source_path.is_file():
        raise FileNotFoundError(f"database file {source_path} does not exist")
    try:
        with closing(sqlite3.connect(source_path)) as source:
            check_integrity(source)
            with closing(sqlite3.connect(destination_path)) as destination:
                source.backup(destination)
    except sqlite3.Error as error:
        raise OSError(f"cannot copy {source_path} to {destination_path}: {error}") from error


def create_partial_unique_index(name: str, column_name: str, *, where: str) -> Index:
    return Index(name, column_name, unique=True, sqlite_where=text(where))
