from typing import Literal

from alembic import context
from sqlalchemy import Connection

from rollmark_api.config import Settings
from rollmark_api.database import create_database_engine
from rollmark_api.models import User
from rollmark_api.orm import UtcTimestamp


def render_item(_item_type: str, item: object, _context: object) -> str | Literal[False]:
    """Write the storage type into generated migrations, which must not import the application."""
    return "sa.BigInteger()" if isinstance(item, UtcTimestamp) else False


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection,
        target_metadata=User.metadata,  # Shared by all models.
        render_as_batch=True,
        render_item=render_item,
    )
    context.run_migrations()


def main() -> None:
    database_url = context.config.attributes.get("database_url") or Settings().database_url
    # A batch migration drops and recreates its table, which would cascade to every child row.
    engine = create_database_engine(database_url, enforce_foreign_keys=False)
    try:
        # One transaction: a failed upgrade leaves the database as it was.
        with engine.begin() as connection:
            run_migrations(connection)
    finally:
        engine.dispose()


main()
