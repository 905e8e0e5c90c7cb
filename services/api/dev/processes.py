"""Starts and stops the server's processes."""

import os
import subprocess
import sys
import time
from collections.abc import Callable, Mapping
from pathlib import Path
from typing import IO, TypeVar

import httpx

from dev.database import PROJECT_DIRECTORY

Process = subprocess.Popen[bytes]
Result = TypeVar("Result")
STOP_TIMEOUT_SECONDS = 5


def start_module(
    arguments: list[str], environment: Mapping[str, str], log: IO[bytes] | None = None
) -> Process:
    command = [sys.executable, "-m", *arguments]
    return subprocess.Popen(
        command, cwd=PROJECT_DIRECTORY, env={**os.environ, **environment}, stdout=log, stderr=log
    )


def start_api(
    module: str, bind: str, worker_count: int, environment: Mapping[str, str], log: IO[bytes] | None = None
) -> Process:
    options = [f"--bind={bind}", f"--workers={worker_count}", "--graceful-timeout=1", "--log-level=warning"]
    return start_module(["gunicorn", *options, f"{module}:app"], environment, log)


def start_job_worker(module: str, directory: Path, environment: Mapping[str, str]) -> Process:
    """Start a Celery worker with an embedded scheduler, whose state is kept in `directory`."""
    options = ["--pool=solo", "--beat", f"--schedule={directory / 'schedule'}"]
    return start_module(["celery", "--quiet", f"--app={module}:celery", "worker", *options], environment)


def stop_process(process: Process) -> None:
    process.terminate()
    try:
        process.wait(STOP_TIMEOUT_SECONDS)
    except subprocess.TimeoutExpired:
        process.kill()
        process.wait()


def wait_until(condition: Callable[[], Result], description: str, timeout_seconds: float = 60) -> Result:
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited timeout_seconds={timeout_seconds} for {description}")
        time.sleep(0.05)
    return result


def wait_for_api(base_url: str, process: Process) -> None:
    def is_healthy() -> bool:
        if process.poll() is not None:
            raise ChildProcessError(f"gunicorn exited with returncode={process.returncode}")
        try:
            return httpx.get(f"{base_url}/health", trust_env=False).is_success
        except httpx.TransportError:
            return False

    wait_until(is_healthy, f"{base_url}/health")
