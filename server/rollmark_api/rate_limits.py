from collections.abc import Iterator
from contextlib import contextmanager

import limits
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from rollmark_api.errors import ApiError, ErrorCode


class FailureLimiter:
    """Counts failures per key in this process's memory. A window starts at its first failure."""

    def __init__(self, rate: str) -> None:
        self._rate = limits.parse(rate)
        # MemoryStorage evicts the keys of expired fixed windows, but not those of moving ones.
        self._limiter = FixedWindowRateLimiter(MemoryStorage())

    @contextmanager
    def limit_attempt(self, *key: str) -> Iterator[None]:
        """Refuse the attempt if `key` is at the limit. An `ApiError` in the block is a failure."""
        if not self._limiter.test(self._rate, *key):
            raise ApiError(ErrorCode.TOO_MANY_ATTEMPTS, f"failure limit reached: {self._rate}")
        try:
            yield
        except ApiError:
            self._limiter.hit(self._rate, *key)
            raise


class FailureLimiters:
    def __init__(self) -> None:
        self.password_failures = FailureLimiter("10 per 15 minutes")
        self.redemption_failures = FailureLimiter("10 per hour")
