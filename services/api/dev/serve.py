"""Runs the API, the job worker and a local SMTP receiver, on a database that it creates and migrates."""

import argparse
import os
import shutil
import signal
import socket
import sys
import time
from contextlib import ExitStack, suppress

import psutil
import psycopg
from sqlalchemy import make_url

from dev.broker import prepare_broker
from dev.database import PROJECT_DIRECTORY, derive_database_url, get_database_name, prepare_database
from dev.environment import build_environment
from dev.mailbox import Mailbox, find_free_port
from dev.processes import start_api, start_job_worker, stop_process, wait_for_api

ALL_INTERFACES = "0.0.0.0"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="dev.serve", description=__doc__)
    parser.add_argument("--host", default=ALL_INTERFACES, help="default: reachable from the local network")
    parser.add_argument("--port", type=int, default=os.environ.get("API_PORT", "8000"), help="or API_PORT")
    parser.add_argument("--workers", type=int, default=1, help="number of gunicorn workers")
    parser.add_argument("--database-suffix", default="", help="appended to the name in DATABASE_URL")
    parser.add_argument("--reset", action="store_true", help="delete the database and the uploads first")
    return parser.parse_args()


def find_network_address() -> str:
    """Return the IPv4 address at which a phone on the local network reaches this machine."""
    addresses = [
        entry.address
        for entries in psutil.net_if_addrs().values()
        for entry in entries
        if entry.family == socket.AF_INET and not entry.address.startswith(("127.", "169.254."))
    ]
    return addresses[0] if addresses else "127.0.0.1"


def check_port(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        sys.exit(f"Cannot listen on {host}:{port}: {error.strerror}. Free the port, or set API_PORT.")


def prepare_storage(database_url: str, *, reset: bool) -> None:
    try:
        prepare_database(database_url, reset=reset)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(database_url)}:\n  {str(error).splitlines()[0]}\n"
            "Start PostgreSQL, or set DATABASE_URL to a server on which the user may create databases:\n"
            "  DATABASE_URL=postgresql://user:password@localhost:5432/mantel npm run dev"
        )
    prepare_broker(database_url)


def serve(arguments: argparse.Namespace, stack: ExitStack) -> None:
    check_port(arguments.host, arguments.port)
    database_url = derive_database_url(arguments.database_suffix)
    prepare_storage(database_url, reset=arguments.reset)
    directory = PROJECT_DIRECTORY / "var" / get_database_name(database_url)
    if arguments.reset:
        shutil.rmtree(directory, ignore_errors=True)
    directory.mkdir(parents=True, exist_ok=True)

    is_public = arguments.host == ALL_INTERFACES
    local_url = f"http://{'127.0.0.1' if is_public else arguments.host}:{arguments.port}"
    public_url = f"http://{find_network_address()}:{arguments.port}" if is_public else local_url
    mail_port = find_free_port()
    environment = build_environment(database_url, public_url, directory, mail_port)

    stack.callback(Mailbox(directory / "mail").start_receiver(mail_port).stop)
    job_worker = start_job_worker("dev.app", directory, environment)
    stack.callback(stop_process, job_worker)
    api = start_api("dev.app", f"{arguments.host}:{arguments.port}", arguments.workers, environment)
    stack.callback(stop_process, api)
    wait_for_api(local_url, api)
    print(f"API:      {local_url}" + (f" (from a phone: {public_url})" if is_public else ""))
    print(f"Mail:     {local_url}/dev/mail")
    print(f"Database: {make_url(database_url)}", flush=True)

    while api.poll() is None and job_worker.poll() is None:
        time.sleep(0.5)
    sys.exit("The API or the job worker exited; see its output above.")


def interrupt_once(*_: object) -> None:
    # npm and the terminal both forward a signal, and the second must not abort the cleanup.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    signal.signal(signal.SIGTERM, signal.SIG_IGN)
    raise KeyboardInterrupt


if __name__ == "__main__":
    signal.signal(signal.SIGINT, interrupt_once)
    signal.signal(signal.SIGTERM, interrupt_once)
    with suppress(KeyboardInterrupt), ExitStack() as exit_stack:
        serve(parse_arguments(), exit_stack)
