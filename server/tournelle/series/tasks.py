from celery import shared_task

from tournelle.clock import get_current_time
from tournelle.database import create_session
from tournelle.series.generation import generate_visits


@shared_task
def run_generation_job() -> None:
    with create_session() as session:
        generate_visits(session, now=get_current_time())
