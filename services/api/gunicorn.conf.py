"""gunicorn's settings. Never preload the application: psycopg must be imported after gevent's patches."""

import gc
from typing import Any

worker_class = "gevent"
worker_connections = 10_000
# Longer than the reverse proxy's idle timeout, so that the proxy closes a connection first.
keepalive = 130
# Sockets never end by themselves, so a stopping worker always waits this long.
graceful_timeout = 10
control_socket_disable = True


def post_worker_init(worker: Any) -> None:  # noqa: ANN401
    worker.wsgi.extensions["socket_hub"].start_listener()
    # Otherwise every large pull triggers a garbage collection that scans all imported modules.
    gc.freeze()
