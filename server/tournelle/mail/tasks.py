"""Mail goes through Celery, so that a slow or unreachable SMTP server delays no request."""

import logging
from typing import Any

from aiosmtplib import SMTPException
from celery import Task
from fastapi_mail.errors import ConnectionErrors
from kombu.exceptions import OperationalError

from tournelle.errors import ErrorCode, ServiceUnavailableError
from tournelle.languages import Language
from tournelle.mail.smtp import build_connection_config, deliver_mail
from tournelle.mail.templates import TemplateName
from tournelle.worker import app

logger = logging.getLogger(__name__)

DELIVERY_ERRORS = (ConnectionErrors, SMTPException)


@app.task(autoretry_for=DELIVERY_ERRORS, retry_backoff=10, max_retries=12)
def send_mail(
    recipient: str, language: Language, template_name: TemplateName, values: dict[str, str]
) -> None:
    deliver_mail(recipient, language, template_name, values)


def enqueue_task(task: "Task[Any, None]", *arguments: object) -> None:
    """Raise 503 at once if mail is not configured or the broker is unreachable."""
    build_connection_config()
    try:
        with app.connection_for_write(transport_options={"max_retries": 0}) as connection:
            # `argsrepr` keeps addresses and join codes out of the worker's log.
            app.send_task(
                task.name,
                arguments,
                argsrepr="(hidden)",
                connection=connection,
                retry=False,
                ignore_result=True,
            )
    except OperationalError as error:
        logger.error("Cannot enqueue %s: %s", task.name, error)
        raise ServiceUnavailableError(
            ErrorCode.SERVICE_UNAVAILABLE, "Mail is unavailable"
        ) from None
