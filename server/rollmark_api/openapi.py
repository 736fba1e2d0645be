"""Writes `openapi.json`, from which the app's API types are generated."""

import json

from rollmark_api.config import SERVER_DIRECTORY
from rollmark_api.main import create_app

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi_document() -> str:
    return json.dumps(create_app().openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8", newline="\n")
