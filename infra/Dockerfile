# The API, the job worker and the scheduler share this image. The build context is services/api.
FROM python:3.11-slim-bookworm AS dependencies
RUN pip install --no-cache-dir "poetry==2.5.*"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --compile --no-interaction

FROM python:3.11-slim-bookworm
# pg_dump and pg_restore, of the same major version as the database in compose.yaml.
RUN apt-get update \
    && apt-get install --yes --no-install-recommends postgresql-client-15 \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --system --create-home mantel \
    && install --directory --owner mantel --mode 700 /data/uploads /data/backups /data/scheduler
WORKDIR /app
COPY --from=dependencies /app/.venv .venv
COPY alembic.ini gunicorn.conf.py ./
COPY migrations migrations
COPY mantel mantel
ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1 FLASK_APP=mantel.main
USER mantel
CMD ["gunicorn", "--bind", "0.0.0.0:8000", "mantel.main:app"]
