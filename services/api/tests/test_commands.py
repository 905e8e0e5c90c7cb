"""The entry points, started as the processes that an operator or a developer starts."""

import os
import shutil
import signal
import subprocess
import sys

import httpx
import psutil
import pytest

from dev.database import PROJECT_DIRECTORY, derive_database_url, get_database_name
from dev.mailbox import find_free_port
from dev.processes import start_module, stop_process, wait_for_api, wait_until

DATABASE_SUFFIX = "_test_serve"


def run_python(arguments, environment, directory=PROJECT_DIRECTORY):
    return subprocess.run(
        [sys.executable, *arguments],
        env=environment,
        cwd=directory,
        capture_output=True,
        text=True,
        check=False,
    )


@pytest.fixture
def dev_server():
    port = find_free_port()
    arguments = [
        "dev.serve",
        "--host=127.0.0.1",
        f"--port={port}",
        "--reset",
        f"--database-suffix={DATABASE_SUFFIX}",
    ]
    process = start_module(arguments, {})
    try:
        with httpx.Client(base_url=f"http://127.0.0.1:{port}", trust_env=False) as client:
            wait_for_api(str(client.base_url), process)
            yield process, client
    finally:
        stop_process(process)
        shutil.rmtree(PROJECT_DIRECTORY / "var" / get_database_name(derive_database_url(DATABASE_SUFFIX)))


def test_production_refuses_to_start_without_a_secret_and_prints_no_other(environment):
    incomplete = environment | {"JWT_SECRET_KEY": "", "MAIL_PASSWORD": "mail-secret"}

    result = run_python(["-c", "import mantel.main"], incomplete)

    assert (result.returncode, "jwt_secret_key" in result.stderr, "mail-secret" in result.stderr) == (
        1,
        True,
        False,
    )


def test_production_entry_needs_only_the_mantel_package(environment, tmp_path):
    shutil.copytree(PROJECT_DIRECTORY / "mantel", tmp_path / "mantel")

    result = run_python(["-m", "flask", "--app=mantel.main", "backup", "--help"], environment, tmp_path)

    assert "restore" in result.stdout


def test_production_has_no_dev_route(server_url):
    assert httpx.get(f"{server_url}/dev/mail", trust_env=False).status_code == 404


def test_dev_server_says_what_to_do_without_postgresql():
    environment = os.environ | {"DATABASE_URL": f"postgresql://127.0.0.1:{find_free_port()}/mantel"}

    result = run_python(["-m", "dev.serve", "--host=127.0.0.1", f"--port={find_free_port()}"], environment)

    assert (result.returncode, "Start PostgreSQL, or set DATABASE_URL" in result.stderr) == (1, True)


def test_dev_server_delivers_mail_through_its_job_worker(dev_server):
    _, client = dev_server

    client.post("/api/auth/links", json={"email": "ana@mantel.test"})

    wait_until(lambda: client.get("/dev/mail").json(), "the message")
    assert client.get("/dev/mail?to=ana@mantel.test").json()[0]["subject"] == "Your Mantel sign-in link"


def test_dev_server_stops_all_of_its_processes(dev_server):
    process, _ = dev_server
    children = psutil.Process(process.pid).children(recursive=True)

    process.send_signal(signal.SIGINT)

    assert (process.wait(60), psutil.wait_procs(children, timeout=60)[1]) == (0, [])
