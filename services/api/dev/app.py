"""The development entry for gunicorn and Celery. dev.serve sets its environment."""

import logging

import email_validator
from flask import Response, jsonify, request
from flask_cors import CORS

from dev.mailbox import Mailbox
from mantel.app import create_app
from mantel.auth.guard import allow_anonymous
from mantel.config import Settings
from mantel.logs import configure_logging
from tests.fake_language_model import FakeLanguageModel

configure_logging(logging.WARNING)
# Accepts addresses under the reserved .test domain.
email_validator.TEST_ENVIRONMENT = True

settings = Settings()
app = create_app(settings, FakeLanguageModel(), socket_origins="*")
celery = app.extensions["celery"]
# Development data needs no backup, nor pg_dump.
del celery.conf.beat_schedule["create_backup"]
# The embedded scheduler notices a stop only when it wakes.
celery.conf.beat_max_loop_interval = 1
CORS(app, max_age=3600)


@app.get("/dev/mail")
@allow_anonymous
def list_mail() -> Response:
    return jsonify(Mailbox(settings.upload_directory.parent / "mail").read_messages(request.args.get("to")))
