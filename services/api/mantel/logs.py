"""JSON logs that carry a request id, and never a token, an address or household text."""

import logging
import time
import traceback
from typing import Any
from uuid import uuid4

from flask import Flask, Response, g, has_request_context, request
from pythonjsonlogger.json import JsonFormatter

logger = logging.getLogger("mantel.request")


class PrivateJsonFormatter(JsonFormatter):
    def add_fields(
        self, log_data: dict[str, Any], record: logging.LogRecord, message_dict: dict[str, Any]
    ) -> None:
        super().add_fields(log_data, record, message_dict)
        if has_request_context() and "request_id" in g:
            log_data["request_id"] = g.request_id

    def formatException(self, ei: Any) -> str:  # noqa: ANN401, N802
        """Return types and frames only, since psycopg, pydantic and smtplib quote values in messages."""
        error: BaseException = ei[1]
        cause = f" from {type(error.__cause__).__name__}" if error.__cause__ else ""
        return "".join([f"{type(error).__name__}{cause}\n", *traceback.format_tb(error.__traceback__)])


def configure_logging(level: int = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(PrivateJsonFormatter("{levelname}{name}{message}", style="{", timestamp=True))
    logging.basicConfig(level=level, handlers=[handler], force=True)
    # Celery's own failure record quotes the exception's message; the task class logs failures instead.
    logging.getLogger("celery.app.trace").setLevel(logging.CRITICAL)


def register_request_logging(app: Flask) -> None:
    app.before_request(start_request_log)
    app.after_request(finish_request_log)


def start_request_log() -> None:
    g.request_id = uuid4().hex
    g.request_started_at = time.perf_counter()


def finish_request_log(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    logger.info(
        "request",
        extra={
            "method": request.method,
            "route": str(request.url_rule),
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - g.request_started_at) * 1000, 1),
        },
    )
    return response
