import logging
from uuid import UUID

from kombu import Producer
from kombu.exceptions import OperationalError
from sqlmodel import select

from tournelle.database import create_session
from tournelle.media import service
from tournelle.media.models import MediaJob
from tournelle.worker import app

logger = logging.getLogger(__name__)


@app.task
def run_media_job(job_id: str) -> None:
    with create_session() as session:
        # A job that another worker holds is skipped.
        job = session.get(MediaJob, UUID(job_id), with_for_update={"skip_locked": True})
        if job is not None:
            service.run_job(session, job)
            session.commit()


@app.task
def sweep_media_jobs() -> None:
    """Enqueue every unfinished job: deletions, failed builds and those missed by the broker."""
    with create_session() as session:
        job_ids = session.exec(select(MediaJob.id)).all()
    for job_id in job_ids:
        run_media_job.delay(str(job_id))


def enqueue_media_job(job_id: UUID) -> None:
    """Enqueue the job now if the broker answers at once. Otherwise the sweep will."""
    try:
        with app.connection_for_write() as connection:
            connection.ensure_connection(max_retries=0)
            run_media_job.apply_async((str(job_id),), producer=Producer(connection), retry=False)
    except OperationalError:
        logger.warning("Broker unavailable; media job %s is left to the sweep", job_id)
