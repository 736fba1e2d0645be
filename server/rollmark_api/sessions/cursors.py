"""Encoding of the two pagination cursors. Clients treat both as opaque; empty means the start."""

from datetime import datetime

from rollmark_api.clock import convert_from_epoch_ms, convert_to_epoch_ms
from rollmark_api.schemas import UUID_PATTERN

# The digit counts keep a revision within 64 bits and a timestamp within the range of datetime.
REVISION_CURSOR_PATTERN = f"^([0-9]{{1,15}}_{UUID_PATTERN})?$"
HISTORY_CURSOR_PATTERN = f"^((-[0-9]{{1,13}}|[0-9]{{1,14}})_{UUID_PATTERN})?$"


def encode_revision_cursor(revision: int, sync_generation: str) -> str:
    return f"{revision}_{sync_generation}"


def decode_revision_cursor(cursor: str, sync_generation: str) -> int:
    """Return the cursor's revision, or 0 when it was not issued under `sync_generation`."""
    revision, _, cursor_generation = cursor.partition("_")
    return int(revision) if cursor_generation == sync_generation else 0


def encode_history_cursor(started_at: datetime, session_id: str) -> str:
    return f"{convert_to_epoch_ms(started_at)}_{session_id}"


def decode_history_cursor(cursor: str) -> tuple[datetime, str]:
    started_at_ms, _, session_id = cursor.partition("_")
    return convert_from_epoch_ms(int(started_at_ms)), session_id
