"""The production entry: `gunicorn mantel.main:app` and `celery --app mantel.main:celery`."""

from mantel.app import create_app
from mantel.config import Settings
from mantel.logs import configure_logging

configure_logging()
settings = Settings()
app = create_app(settings)
celery = app.extensions["celery"]
