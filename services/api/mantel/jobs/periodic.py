"""The tasks that the scheduler starts."""

from celery import shared_task
from celery.schedules import crontab

from mantel.auth.links import send_link
from mantel.auth.models import MailedLink
from mantel.exports.archive import build_export
from mantel.exports.models import Export
from mantel.jobs.queue import requeue_jobs
from mantel.maintenance import backup, cleanup
from mantel.sync.erasure import erase_deleted_records


@shared_task
def requeue_stale_jobs() -> None:
    requeue_jobs(MailedLink, send_link)
    requeue_jobs(Export, build_export)


@shared_task
def delete_expired_rows() -> None:
    cleanup.delete_expired_rows()


@shared_task
def erase_deleted_content() -> None:
    erase_deleted_records()
    cleanup.delete_unreferenced_photos()
    cleanup.remove_orphan_files()


@shared_task
def create_backup() -> None:
    backup.create_backup()


# Times are in UTC.
BEAT_SCHEDULE = {
    task.__name__: {"task": task.name, "schedule": schedule}
    for task, schedule in (
        (requeue_stale_jobs, 15),
        (delete_expired_rows, crontab(minute="*/10")),
        (erase_deleted_content, crontab(hour=2, minute=0)),
        (create_backup, crontab(hour=3, minute=0)),
    )
}
