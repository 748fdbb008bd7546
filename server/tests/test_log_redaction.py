import logging

import pytest
from pydantic import TypeAdapter
from sqlalchemy import text

from tournelle.worker import app as celery_app

PATIENT_DATA = "Zyxwvu"


def violate_constraint(session):
    statement = text("INSERT INTO notes (text) VALUES (:text)")
    session.connection().execute(statement, {"text": PATIENT_DATA})


def cast_invalid_json(session):
    session.connection().execute(text("SELECT CAST(:text AS json)"), {"text": PATIENT_DATA})


def validate_invalid_input(session):
    TypeAdapter(int).validate_python(PATIENT_DATA)


def raise_from_cause(session):
    raise RuntimeError from KeyError(PATIENT_DATA)


def raise_group(session):
    raise ExceptionGroup("group", [ValueError(PATIENT_DATA)])


def log_exception(raise_error, session):
    try:
        raise_error(session)
    except Exception:
        logging.getLogger("uvicorn.error").exception("Exception in ASGI application")


@pytest.mark.parametrize(
    ("raise_error", "expected_text"),
    [
        (violate_constraint, "NotNullViolation notes"),
        (cast_invalid_json, "InvalidTextRepresentation"),
        (validate_invalid_input, "ValidationError"),
        (raise_from_cause, "KeyError"),
        (raise_group, "ValueError"),
    ],
)
def test_traceback_names_the_error_without_its_data(
    app, session, caplog, raise_error, expected_text
):
    log_exception(raise_error, session)

    assert f"in {raise_error.__name__}" in caplog.text
    assert expected_text in caplog.text
    assert PATIENT_DATA not in caplog.text


def test_failed_task_logs_neither_its_arguments_nor_its_error_text(caplog):
    @celery_app.task
    def parse_integer(value):
        return int(value)

    parse_integer.apply([PATIENT_DATA])

    assert "raised unexpected: builtins.ValueError" in caplog.text
    assert PATIENT_DATA not in caplog.text


def test_connection_error_keeps_its_text(app, caplog):
    logging.getLogger("tournelle").error("Failed", exc_info=ConnectionError("port 6379"))

    assert "port 6379" in caplog.text
