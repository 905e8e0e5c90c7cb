"""Jobs that survive the loss of a worker or of the broker."""

import logging
from datetime import timedelta
from typing import TYPE_CHECKING, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, update

from mantel.database import db, run_after_commit
from mantel.jobs.models import Job

if TYPE_CHECKING:
    from celery import Task

    JobTask = Task[[UUID], None]

logger = logging.getLogger(__name__)

JobModel = TypeVar("JobModel", bound=Job)

LEASE = timedelta(seconds=30)


def enqueue_job(job: Job, task: "JobTask") -> None:
    db.session.add(job)
    db.session.flush()
    run_after_commit(lambda: publish_job(job.id, task))


def publish_job(job_id: UUID, task: "JobTask") -> None:
    try:
        task.delay(job_id)
    except Exception:
        logger.exception("The broker is unavailable; job_id=%s will be queued again", job_id)


def claim_job(model: type[JobModel], job_id: UUID) -> JobModel | None:
    """Lease the job and commit. Return None if it is finished, expired or leased to another worker."""
    job = db.session.scalar(
        update(model)
        .where(model.id == job_id, match_claimable(model))
        .values(
            attempt_count=model.attempt_count + 1,
            # A lease that grows with each attempt is also the backoff between attempts.
            lease_expires_at=func.now() + (model.attempt_count + 1) * LEASE,
        )
        .returning(model)
    )
    db.session.commit()
    return job


def renew_lease(job: Job, **values: object) -> None:
    update_job(job, lease_expires_at=func.now() + LEASE, **values)


def finish_job(job: Job, **values: object) -> bool:
    return update_job(job, finished_at=func.now(), **values)


def update_job(job: Job, **values: object) -> bool:
    """Update the job's row and commit. Return False if the row has been deleted."""
    model = type(job)
    job_id = db.session.scalar(update(model).where(model.id == job.id).values(values).returning(model.id))
    db.session.commit()
    return job_id is not None


def requeue_jobs(model: type[Job], task: "JobTask") -> None:
    job_ids = db.session.scalars(select(model.id).where(match_claimable(model))).all()
    db.session.commit()
    for job_id in job_ids:
        publish_job(job_id, task)


def match_claimable(model: type[Job]) -> ColumnElement[bool]:
    return and_(
        model.finished_at.is_(None),
        model.lease_expires_at <= func.now(),
        model.expires_at > func.now(),
        model.attempt_count < model.MAX_ATTEMPT_COUNT,
    )
