import asyncio

from rollmark_api.clock import Clock
from rollmark_api.database import Database
from rollmark_api.rate_limits import FailureLimiters
from rollmark_api.security import MAX_CONCURRENT_HASHES


class AppContext:
    """All the state that requests share. It is stored as `app.state.context`."""

    def __init__(self, database_url: str, clock: Clock) -> None:
        self.database = Database(database_url)
        self.clock = clock
        self.limiters = FailureLimiters()
        self.hashing_semaphore = asyncio.Semaphore(MAX_CONCURRENT_HASHES)
