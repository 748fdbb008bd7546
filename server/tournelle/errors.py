"""The error hierarchy, and the handlers that answer every error as `{errorCode, message}`."""

import logging
from collections.abc import Iterable, Mapping
from enum import StrEnum, auto
from http import HTTPStatus
from typing import Any, ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from tournelle.log_redaction import describe_exception
from tournelle.schemas import ApiModel

logger = logging.getLogger(__name__)

MAX_REPORTED_ISSUE_COUNT = 5


class ErrorCode(StrEnum):
    """What the app maps to the user's words. Each value is the member's name in lower case."""

    # Any route
    BAD_REQUEST = auto()
    INTERNAL_ERROR = auto()
    INVALID_INPUT = auto()
    METHOD_NOT_ALLOWED = auto()
    NOT_FOUND = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()

    # Accounts and practices
    ACCESS_ENDED = auto()
    ALREADY_MEMBER = auto()
    AWAITING_APPROVAL = auto()
    DEVICE_REVOKED = auto()
    INVALID_CODE = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_REFRESH_TOKEN = auto()
    INVALID_TOKEN = auto()
    LAST_COORDINATOR = auto()
    MEMBER_INACTIVE = auto()
    NOT_A_MEMBER = auto()
    PLANNING_RIGHT_REQUIRED = auto()
    UNKNOWN_JOIN_CODE = auto()
    WRONG_PASSWORD = auto()

    # Geocoding
    ADDRESS_NOT_LOCATED = auto()

    # Media
    IMAGE_NOT_JPEG = auto()
    IMAGE_TOO_LARGE = auto()
    IMAGE_TRUNCATED = auto()
    MEDIA_NOT_READY = auto()
    MEDIA_STORAGE_FULL = auto()

    # Sync
    ALREADY_EXPORTED = auto()
    CANCELLATION_NOTE_REQUIRED = auto()
    CHECKPOINT_UNKNOWN = auto()
    DOUBLE_CARE = auto()
    EDIT_CONFLICT = auto()
    INVALID_TRANSITION = auto()
    MISSING_REFERENCE = auto()
    NOT_ASSIGNED = auto()
    NOT_AUTHOR = auto()
    OPERATION_NOT_ALLOWED = auto()
    PRACTITIONER_INACTIVE = auto()
    RECORD_DELETED = auto()
    REOPEN_EXPIRED = auto()
    TIME_OUT_OF_RANGE = auto()
    VISIT_NOT_MOVABLE = auto()


class ErrorBody(ApiModel):
    error_code: ErrorCode
    message: str


class TournelleError(Exception):
    """An expected failure. `message` is technical English and holds no patient data."""

    status_code: ClassVar[HTTPStatus] = HTTPStatus.INTERNAL_SERVER_ERROR

    def __init__(
        self, code: ErrorCode, message: str, *, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers


class UnauthorizedError(TournelleError):
    status_code = HTTPStatus.UNAUTHORIZED


class ForbiddenError(TournelleError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(TournelleError):
    status_code = HTTPStatus.NOT_FOUND


class ConflictError(TournelleError):
    status_code = HTTPStatus.CONFLICT


class GoneError(TournelleError):
    status_code = HTTPStatus.GONE


class PayloadTooLargeError(TournelleError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(TournelleError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class MissingReferenceError(TournelleError):
    status_code = HTTPStatus.FAILED_DEPENDENCY


class RateLimitedError(TournelleError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class ServiceUnavailableError(TournelleError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class InsufficientStorageError(TournelleError):
    status_code = HTTPStatus.INSUFFICIENT_STORAGE


ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.INVALID_TOKEN,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}


def describe_validation_issues(issues: Iterable[Mapping[str, Any]]) -> str:
    """Name each invalid field and its rule. The values are left out: they may be patient data."""
    descriptions = [f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}" for issue in issues]
    # Pydantic quotes the first invalid character of a UUID, and PostgreSQL cannot store NUL.
    return "; ".join(descriptions[:MAX_REPORTED_ISSUE_COUNT]).replace("\x00", "NUL")


def build_error_response(
    status_code: int, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorBody(error_code=code, message=message)
    return JSONResponse(body.model_dump(mode="json"), status_code, headers)


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    match error:
        case TournelleError():
            return build_error_response(error.status_code, error.code, error.message, error.headers)
        case RequestValidationError():
            message = describe_validation_issues(error.errors())
            return build_error_response(422, ErrorCode.INVALID_INPUT, message)
        case HTTPException():
            code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
            return build_error_response(error.status_code, code, error.detail, error.headers)
        case OperationalError() | PoolTimeoutError():
            logger.error("Database unavailable: %s", describe_exception(error))
            return build_error_response(503, ErrorCode.SERVICE_UNAVAILABLE, "Database unavailable")
        case _:
            return build_error_response(500, ErrorCode.INTERNAL_ERROR, "Internal server error")


def register_error_handlers(app: FastAPI) -> None:
    for error_class in (
        TournelleError,
        RequestValidationError,
        HTTPException,
        OperationalError,
        PoolTimeoutError,
        Exception,
    ):
        app.add_exception_handler(error_class, handle_error)
