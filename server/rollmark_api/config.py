from pathlib import Path
from typing import Annotated

from pydantic import BeforeValidator
from pydantic_settings import BaseSettings, NoDecode

from rollmark_api.database import build_database_url

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


def split_comma_separated(value: str | list[str]) -> list[str]:
    items = value.split(",") if isinstance(value, str) else value
    return [item.strip() for item in items if item.strip()]


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    database_url: str = build_database_url(SERVER_DIRECTORY / "rollmark.sqlite3")
    cors_origins: Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)] = []
