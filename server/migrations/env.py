from typing import Literal

from alembic import context

from rollmark_api import models
from rollmark_api.config import Settings
from rollmark_api.database import create_database_engine
from rollmark_api.orm import UtcTimestamp


def render_item(_item_type: str, item: object, _context: object) -> str | Literal[False]:
    """Write the storage type into generated migrations, which must not import the application."""
    return "sa.BigInteger()" if isinstance(item, UtcTimestamp) else False


def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or Settings().database_url
    # A batch migration drops and recreates its table, which would cascade to every child row.
    engine = create_database_engine(database_url, enforce_foreign_keys=False)
    # One transaction: a failed upgrade leaves the database as it was.
    with engine.begin() as connection:
        context.configure(
            connection=connection,
            target_metadata=models.User.metadata,
            render_as_batch=True,
            render_item=render_item,
        )
        context.run_migrations()
    engine.dispose()


run_migrations()
