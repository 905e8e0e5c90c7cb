"""The production entry: `gunicorn mantel.main:app` and `celery --app mantel.main:celery`."""

from mantel.app import create_app
from mantel.assistant.language_model import create_language_model
from mantel.config import Settings
from mantel.logs import configure_logging

configure_logging()
settings = Settings()
app = create_app(settings, create_language_model(settings))
celery = app.extensions["celery"]
