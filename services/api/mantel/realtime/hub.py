"""One worker's sockets, and the listener that forwards PostgreSQL notifications to them."""

import logging
from typing import cast
from uuid import UUID

import gevent
import psycopg
from flask import Flask, request
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy.exc import SQLAlchemyError

from mantel.database import db
from mantel.errors import ApiError
from mantel.realtime.access import SocketAccess, authorize_socket, load_valid_accesses
from mantel.realtime.notifications import ACCESS_REVOKED_CHANNEL, RECORDS_CHANGED_CHANNEL

logger = logging.getLogger(__name__)

RECORDS_CHANGED_EVENT = "records_changed"
RECONNECT_DELAY_SECONDS = 1
CATCH_UP_SECONDS = 30
# Clients send only the handshake.
MAX_MESSAGE_BYTES = 4096


class SocketHub:
    def __init__(self, app: Flask, origins: str | None) -> None:
        self.app = app
        self.accesses: dict[str, SocketAccess] = {}
        socketio = SocketIO(
            app,
            async_mode="gevent",
            transports=["websocket"],  # type: ignore[call-arg]
            cors_allowed_origins=origins,  # type: ignore[arg-type]
            manage_session=False,
            max_http_buffer_size=MAX_MESSAGE_BYTES,
        )
        self.server = socketio.server  # type: ignore[attr-defined]
        socketio.on_event("connect", self.handle_connect)
        socketio.on_event("disconnect", self.handle_disconnect)

    def handle_connect(self, auth: object = None) -> None:
        try:
            access = authorize_socket(auth)
        except ApiError as error:
            raise SocketRefusedError(error.code) from error
        except SQLAlchemyError as error:
            raise SocketRefusedError("service_unavailable") from error
        self.accesses[get_socket_id()] = access
        join_room(str(access.household_id))

    def handle_disconnect(self, _reason: object = None) -> None:
        self.accesses.pop(get_socket_id(), None)

    def start_listener(self) -> None:
        gevent.spawn(self.listen_forever)

    def listen_forever(self) -> None:
        while True:
            try:
                self.forward_notifications()
            except Exception:
                logger.exception("The notification listener failed and will reconnect")
                gevent.sleep(RECONNECT_DELAY_SECONDS)

    def forward_notifications(self) -> None:
        database_url = self.app.config["SQLALCHEMY_DATABASE_URI"]
        # Keepalives detect a dead peer, since this connection never writes.
        with psycopg.connect(
            database_url, autocommit=True, application_name="mantel_listener", keepalives_idle=30
        ) as connection:
            connection.execute(f"LISTEN {RECORDS_CHANGED_CHANNEL}; LISTEN {ACCESS_REVOKED_CHANNEL}")
            self.catch_up()
            for notification in connection.notifies():
                if notification.channel == RECORDS_CHANGED_CHANNEL:
                    self.emit_records_changed(notification.payload)
                else:
                    self.disconnect_revoked(UUID(notification.payload))

    def catch_up(self) -> None:
        """Make up for the notifications that were sent while the listener was disconnected."""
        accesses = dict(self.accesses)
        with self.app.app_context():
            # The outage that broke the listener also broke the pooled connections.
            db.engine.dispose()
            valid_accesses = load_valid_accesses(accesses.values())
        for index, (socket_id, access) in enumerate(accesses.items()):
            if access in valid_accesses:
                # Spread out, so that the pulls do not all reach a database that has just restarted.
                gevent.spawn_later(
                    CATCH_UP_SECONDS * index / len(accesses), self.emit_records_changed, socket_id
                )
            else:
                self.server.disconnect(socket_id)

    def emit_records_changed(self, room: str) -> None:
        self.server.emit(RECORDS_CHANGED_EVENT, to=room)

    def disconnect_revoked(self, revoked_id: UUID) -> None:
        for socket_id, access in list(self.accesses.items()):
            if revoked_id in (access.session_id, access.user_id):
                self.server.disconnect(socket_id)


def get_socket_id() -> str:
    return cast(str, request.sid)  # type: ignore[attr-defined]
