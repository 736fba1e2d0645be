from collections.abc import Callable
from datetime import UTC, datetime, timedelta

Clock = Callable[[], datetime]

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MILLISECOND = timedelta(milliseconds=1)


def get_system_time() -> datetime:
    return datetime.now(UTC)


def convert_to_epoch_ms(timestamp: datetime) -> int:
    return (timestamp - EPOCH) // MILLISECOND


def convert_from_epoch_ms(epoch_ms: int) -> datetime:
    return EPOCH + epoch_ms * MILLISECOND
