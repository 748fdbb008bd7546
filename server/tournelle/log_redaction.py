"""Keeps the text of exceptions out of the logs, since it often quotes the value at fault.

PostgreSQL quotes the failing row, Pydantic its input, and `ValueError` or `KeyError` an argument.
"""

import logging
import traceback
from typing import Any

import psycopg
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

# These describe a connection or a file, and media file names are made of ids.
INFRASTRUCTURE_ERRORS = (
    BrokerError,
    OSError,
    PoolTimeoutError,
    RedisError,
    psycopg.OperationalError,
)


def describe_exception(error: BaseException) -> str:
    """Return the type of `error`, and whatever else it says that cannot be patient data."""
    if isinstance(error, DBAPIError) and error.orig:
        error = error.orig
    name = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, INFRASTRUCTURE_ERRORS):
        first_line = str(error).partition("\n")[0]
        return f"{name}: {first_line}"
    if isinstance(error, psycopg.Error):
        details = (error.diag.table_name, error.diag.column_name, error.diag.constraint_name)
        return " ".join([name, *filter(None, details)])
    return name


def format_traceback(error: BaseException) -> str:
    """Return the frames of `error` and of its causes, without their messages."""
    sections: list[str] = []
    for chained_error in list_chained_errors(error):
        frames = "".join(traceback.format_tb(chained_error.__traceback__))
        sections.append(
            f"Traceback (most recent call last):\n{frames}{describe_exception(chained_error)}"
        )
    return "\n\n".join(reversed(sections))


def list_chained_errors(error: BaseException) -> list[BaseException]:
    errors = [error]
    for current in errors:
        members = current.exceptions if isinstance(current, BaseExceptionGroup) else ()
        linked_errors = (current.__cause__ or current.__context__, *members)
        errors.extend(linked for linked in linked_errors if linked and linked not in errors)
    return errors


def create_redacted_record(*arguments: Any, **options: Any) -> logging.LogRecord:  # noqa: ANN401
    record = logging.LogRecord(*arguments, **options)
    if record.exc_info and (error := record.exc_info[1]):
        # Every formatter prints `exc_text`, when it is set, instead of formatting `exc_info`.
        record.exc_text = format_traceback(error)
        # Celery repeats the exception in the message of a failed task.
        if isinstance(record.args, dict) and "exc" in record.args:
            record.args = record.args | {"exc": describe_exception(error)}
    return record


def install_log_redaction() -> None:
    """Apply to every logger of the process, uvicorn's and Celery's included."""
    logging.setLogRecordFactory(create_redacted_record)
