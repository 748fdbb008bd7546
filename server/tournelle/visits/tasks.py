from celery import shared_task

from tournelle.clock import get_current_time
from tournelle.database import create_session
from tournelle.visits.missed import mark_missed_visits


@shared_task
def run_missed_job() -> None:
    with create_session() as session:
        mark_missed_visits(session, now=get_current_time())
