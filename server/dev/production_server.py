"""Runs the production settings and server command on loopback, for tests and benchmarks."""

import os
import secrets
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx
import psutil
from redis import Redis

SERVER_DIRECTORY = Path(__file__).parents[1]
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")
STARTUP_TIMEOUT_SECONDS = 90
STARTUP_LOG_MESSAGE = "Application startup complete"


def build_production_environment(database_url: str, **overrides: str) -> dict[str, str]:
    """Return variables for a child process. Its Redis keys have a prefix of their own."""
    environment = {
        **os.environ,
        "SECRET_KEY": secrets.token_urlsafe(50),
        "ALLOWED_HOSTS": "127.0.0.1",
        "DATABASE_URL": database_url,
        "REDIS_URL": REDIS_URL,
        "REDIS_KEY_PREFIX": f"iscrivo-{secrets.token_hex(8)}",
        **overrides,
    }
    environment.pop("DJANGO_SETTINGS_MODULE", None)
    return environment


def migrate_database(database_url: str) -> None:
    subprocess.run(
        [sys.executable, "manage.py", "migrate", "--verbosity=0"],
        cwd=SERVER_DIRECTORY,
        env=build_production_environment(database_url),
        check=True,
    )


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


class ProductionServer:
    process: psutil.Popen

    def __init__(self, *, environment: dict[str, str], worker_count: int, log_path: Path) -> None:
        self.environment = environment
        self.worker_count = worker_count
        self.log_path = log_path
        self.port = find_free_port()

    def start(self) -> None:
        """Start the server with an empty log, and return once every worker is ready."""
        arguments = (
            f"-m uvicorn config.asgi:application --port {self.port} --workers {self.worker_count} "
            "--ws-max-size 4096 --no-server-header"
        )
        with self.log_path.open("w") as log_file:
            self.process = psutil.Popen(
                [sys.executable, *arguments.split()],
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
        while self.read_log().count(STARTUP_LOG_MESSAGE) < self.worker_count:
            if self.process.poll() is not None or time.monotonic() > deadline:
                raise RuntimeError(f"The server did not start:\n{self.read_log()}")
            time.sleep(0.1)

    def kill(self) -> None:
        """Send SIGKILL to the supervisor and its workers."""
        if self.process.poll() is None:
            for process in [self.process, *self.process.children()]:
                with suppress(psutil.NoSuchProcess):
                    process.kill()
            self.process.wait()

    def read_log(self) -> str:
        return self.log_path.read_text()

    def create_client(self) -> httpx.Client:
        """Return a client that sends the header that the TLS proxy adds."""
        return httpx.Client(
            base_url=f"http://127.0.0.1:{self.port}",
            headers={"X-Forwarded-Proto": "https"},
            timeout=30,
            trust_env=False,
        )


@contextmanager
def run_production_server(
    *, database_url: str, worker_count: int, log_path: Path, **variables: str
) -> Iterator[ProductionServer]:
    environment = build_production_environment(
        database_url, PURCHASE_VERIFIER="dev.purchase_verifier.FakePurchaseVerifier", **variables
    )
    server = ProductionServer(environment=environment, worker_count=worker_count, log_path=log_path)
    redis = Redis.from_url(REDIS_URL)
    redis.ping()
    try:
        server.start()
        yield server
    finally:
        server.kill()
        for key in redis.scan_iter(f"{environment['REDIS_KEY_PREFIX']}*"):
            redis.delete(key)
