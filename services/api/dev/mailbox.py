"""A local SMTP receiver that stores each message as a JSON file."""

import json
import re
import socket
import time
from email import message_from_bytes, policy
from pathlib import Path
from typing import TypedDict
from urllib.parse import quote

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope


class StoredMessage(TypedDict):
    to: str
    subject: str
    text: str
    links: list[str]


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


class Mailbox:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def start_receiver(self, port: int) -> Controller:
        controller = Controller(self, hostname="127.0.0.1", port=port, server_hostname="localhost")
        controller.start()
        return controller

    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text = message.get_content().replace("\r\n", "\n")
        for address in envelope.rcpt_tos:
            links = re.findall(r"https?://\S+", text)
            self.store_message(StoredMessage(to=address, subject=message["Subject"], text=text, links=links))
        return "250 OK"

    def store_message(self, message: StoredMessage) -> None:
        path = self.get_recipient_directory(message["to"]) / f"{time.time_ns()}.tmp"
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(json.dumps(message))
        path.rename(path.with_suffix(".json"))

    def read_messages(self, address: str | None) -> list[StoredMessage]:
        """Return the messages to `address`, or to anyone if it is None, newest first."""
        directory = self.get_recipient_directory(address) if address else self.directory
        paths = sorted(directory.rglob("*.json"), key=lambda path: path.name, reverse=True)
        return [json.loads(path.read_text()) for path in paths]

    def get_recipient_directory(self, address: str) -> Path:
        return self.directory / f"to-{quote(address.strip().lower(), safe='@')}"
