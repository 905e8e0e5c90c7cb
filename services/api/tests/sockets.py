import json

import websocket

RECEIVE_TIMEOUT_SECONDS = 40
CONNECT, EVENT, PING, PONG = "40", "42", "2", "3"


class SocketClient:
    """A Socket.IO client that reads packets one at a time, in order."""

    def __init__(self, base_url: str, auth: object) -> None:
        url = f"{base_url.replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket"
        self.connection = websocket.create_connection(url, timeout=RECEIVE_TIMEOUT_SECONDS)
        self.connection.recv()
        self.connection.send(CONNECT + json.dumps(auth))
        packet = self.read_packet()
        self.refusal: str | None = None if packet.startswith(CONNECT) else json.loads(packet[2:])["message"]

    def read_packet(self) -> str:
        while (packet := str(self.connection.recv())) == PING:
            self.connection.send(PONG)
        return packet

    def receive(self) -> object:
        """Return the next event as [name, *arguments], or "disconnect"."""
        packet = self.read_packet()
        return json.loads(packet[2:]) if packet.startswith(EVENT) else "disconnect"

    def close(self) -> None:
        self.connection.shutdown()  # type: ignore[no-untyped-call]
