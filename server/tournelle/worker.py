"""The Celery application: `celery -A tournelle.worker worker --beat`."""

from typing import Any

from celery import Celery
from celery.schedules import crontab

from tournelle.config import get_settings
from tournelle.log_redaction import install_log_redaction

TASK_MODULES: list[str] = [
    "tournelle.accounts.tasks",
    "tournelle.connector.tasks",
    "tournelle.mail.tasks",
    "tournelle.media.tasks",
    "tournelle.series.tasks",
    "tournelle.visits.tasks",
]

BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    # At the start of every minute, since each practice has its own 23:59.
    "run-missed-job": {"task": "tournelle.visits.tasks.run_missed_job", "schedule": crontab()},
    "run-generation-job": {
        "task": "tournelle.series.tasks.run_generation_job",
        "schedule": crontab(minute=7),
    },
    "purge-codes": {"task": "tournelle.accounts.tasks.purge_codes", "schedule": 3600},
    "schedule-exports": {"task": "tournelle.connector.tasks.schedule_exports", "schedule": 60},
    "sweep-media-jobs": {"task": "tournelle.media.tasks.sweep_media_jobs", "schedule": 60},
}


def build_celery_config() -> dict[str, Any]:
    settings = get_settings()
    return {
        "broker_url": settings.redis_url,
        "broker_transport_options": {"global_keyprefix": settings.redis_key_prefix},
        "broker_connection_retry_on_startup": True,
        "broker_connection_max_retries": None,
        "beat_schedule": BEAT_SCHEDULE,
        "task_ignore_result": True,
        # Tasks are idempotent, so one that a killed worker had started is delivered again.
        "task_acks_late": True,
        "task_reject_on_worker_lost": True,
    }


install_log_redaction()
app = Celery("tournelle", include=TASK_MODULES)
# Celery calls the function on first use, so that importing a task needs no settings.
app.add_defaults(build_celery_config)
