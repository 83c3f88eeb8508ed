"""The API's one error shape, and the mapping of exceptions onto it."""

import logging
from enum import StrEnum

import kombu.exceptions
import redis.exceptions
import sqlalchemy.exc
from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from pydantic import Field

from ringmark.api.schemas import ApiModel
from ringmark.stores.base import (
    InvalidNotificationError,
    InvalidPurchaseError,
    StoreUnavailableError,
)

logger = logging.getLogger(__name__)


class ErrorCode(StrEnum):
    MALFORMED_REQUEST = "malformed_request"
    INVALID_NOTIFICATION = "invalid_notification"
    INVALID_RESTORE_CODE = "invalid_restore_code"
    NOT_PURCHASER = "not_purchaser"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    ALREADY_ENTITLED = "already_entitled"
    REQUEST_TOO_LARGE = "request_too_large"
    VALIDATION_FAILED = "validation_failed"
    INVALID_PURCHASE = "invalid_purchase"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    STORE_UNAVAILABLE = "store_unavailable"
    SERVICE_UNAVAILABLE = "service_unavailable"


class ErrorResponse(ApiModel):
    """The body of every 4xx and 5xx response."""

    code: ErrorCode
    message: str = Field(description="Technical English, for developers.")
    field_errors: dict[str, list[str]] = Field(
        description="Messages by field name. Empty unless `code` is `validation_failed`."
    )


class ApiError(HTTPError):
    def __init__(self, status_code: int, code: ErrorCode, message: str) -> None:
        super().__init__(status_code, message)
        self.code = code


FRAMEWORK_ERRORS = {
    400: (ErrorCode.MALFORMED_REQUEST, "request is malformed; the body must be valid JSON"),
    404: (ErrorCode.NOT_FOUND, "no resource exists at this path"),
    405: (ErrorCode.METHOD_NOT_ALLOWED, "method is not allowed at this path"),
    413: (ErrorCode.REQUEST_TOO_LARGE, "request body exceeds 256 KB"),
    422: (ErrorCode.VALIDATION_FAILED, "request body does not match the schema"),
    429: (ErrorCode.RATE_LIMITED, "rate limit exceeded"),
    500: (ErrorCode.INTERNAL_ERROR, "internal server error"),
}

STORE_ERRORS: dict[type[Exception], tuple[int, ErrorCode]] = {
    InvalidNotificationError: (401, ErrorCode.INVALID_NOTIFICATION),
    InvalidPurchaseError: (422, ErrorCode.INVALID_PURCHASE),
    StoreUnavailableError: (503, ErrorCode.STORE_UNAVAILABLE),
}

SERVICE_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    kombu.exceptions.OperationalError,
    redis.exceptions.RedisError,
)


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(render_http_error)
    for store_error in STORE_ERRORS:
        app.register_error_handler(store_error, render_store_error)
    for service_error in SERVICE_ERRORS:
        app.register_error_handler(service_error, render_service_error)


def render_http_error(error: HTTPError) -> Response:
    if isinstance(error, ApiError):
        code, message = error.code, str(error.message)
    else:
        code, message = FRAMEWORK_ERRORS.get(
            error.status_code, (ErrorCode.MALFORMED_REQUEST, str(error.message))
        )
    body = ErrorResponse(code=code, message=message, field_errors=error.detail.get("json", {}))
    response = jsonify(body.model_dump(mode="json", by_alias=True))
    response.status_code = error.status_code
    response.headers.extend(error.headers)
    return response


def render_store_error(error: Exception) -> Response:
    logger.warning("%s: %s", type(error).__name__, error)
    status_code, code = STORE_ERRORS[type(error)]
    return render_http_error(ApiError(status_code, code, str(error)))


def render_service_error(error: Exception) -> Response:
    logger.error("database or Redis request failed", exc_info=error)
    return render_http_error(
        ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "the database or Redis is unavailable")
    )
