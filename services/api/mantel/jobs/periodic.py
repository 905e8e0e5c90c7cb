"""The tasks that the scheduler starts."""

from celery import shared_task

from mantel.auth.links import send_link
from mantel.auth.models import MailedLink
from mantel.exports.archive import build_export
from mantel.exports.models import Export
from mantel.jobs.queue import requeue_jobs


@shared_task
def requeue_stale_jobs() -> None:
    requeue_jobs(MailedLink, send_link)
    requeue_jobs(Export, build_export)
