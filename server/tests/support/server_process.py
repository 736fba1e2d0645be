"""A real uvicorn process on a free loopback port, for tests and benchmarks."""

import os
import re
import subprocess
import sys
import threading
import time
from collections.abc import Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx2

from rollmark_api.config import SERVER_DIRECTORY
from rollmark_api.database import build_database_url

UVICORN_COMMAND = [sys.executable, "-m", "uvicorn", "rollmark_api.main:create_app", "--factory"]
STARTUP_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05
APP_REQUEST_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    client: httpx2.Client
    log_path: Path


def build_auth_headers(token: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {token}"}


def wait_for_base_url(process: subprocess.Popen[bytes], log_path: Path) -> str:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        if match := re.search(r"running on (http://127\.0\.0\.1:\d+) ", log_path.read_text()):
            return match[1]
        time.sleep(POLL_INTERVAL_SECONDS)
    raise RuntimeError(f"uvicorn did not start:\n{log_path.read_text()}")


@contextmanager
def run_server(database_path: Path) -> Iterator[ServerProcess]:
    log_path = database_path.with_suffix(".log")
    with log_path.open("w") as log_file:
        process = subprocess.Popen(
            [*UVICORN_COMMAND, "--host", "127.0.0.1", "--port", "0"],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, "DATABASE_URL": build_database_url(database_path)},
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    try:
        with httpx2.Client(
            base_url=wait_for_base_url(process, log_path),
            timeout=APP_REQUEST_TIMEOUT_SECONDS,
            # One connection per request, as from separate phones.
            limits=httpx2.Limits(max_keepalive_connections=0),
            trust_env=False,
        ) as client:
            yield ServerProcess(process, client, log_path)
    finally:
        process.kill()
        process.wait()


def send_concurrently(
    client: httpx2.Client, requests: Sequence[httpx2.Request]
) -> list[int | None]:
    """Start all requests at once. Return each status, or None where no response arrived."""
    start_barrier = threading.Barrier(len(requests))

    def send_request(request: httpx2.Request) -> int | None:
        start_barrier.wait()
        try:
            return client.send(request).status_code
        except httpx2.TransportError:
            return None

    with ThreadPoolExecutor(max_workers=len(requests)) as executor:
        return list(executor.map(send_request, requests))
