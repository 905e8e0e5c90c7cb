"""API errors. Every failure is answered as `{code, message, details}`."""

import logging

from flask import Flask, Response, jsonify
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, MethodNotAllowed

logger = logging.getLogger(__name__)


class ErrorDetail(BaseModel):
    field: str
    code: str


class ErrorResponse(BaseModel):
    code: str
    message: str
    details: list[ErrorDetail]


class ApiError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class UnprocessableError(ApiError):
    status_code = 422


class TooManyRequestsError(ApiError):
    status_code = 429


class UpstreamError(ApiError):
    status_code = 502


class UnavailableError(ApiError):
    status_code = 503


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(ValidationError, handle_validation_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)


def handle_api_error(error: ApiError) -> Response:
    return create_error_response(error.status_code, error.code, error.message)


def handle_validation_error(error: ValidationError) -> Response:
    # The text of a pydantic error quotes the input, so only locations and error types are returned.
    details = [
        ErrorDetail(field=".".join(str(part) for part in item["loc"]), code=item["type"])
        for item in error.errors()
    ]
    return create_error_response(422, "invalid_request", "The request failed validation", details)


def handle_http_exception(error: HTTPException) -> Response:
    code = error.name.lower().replace(" ", "_")
    response = create_error_response(error.code or 500, code, error.description or error.name)
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or ())
    return response


def handle_database_outage(error: Exception) -> Response:
    logger.error("The database is unavailable", exc_info=error)
    return create_error_response(503, "service_unavailable", "The database is unavailable; retry later")


def create_error_response(
    status_code: int, code: str, message: str, details: list[ErrorDetail] | None = None
) -> Response:
    response = jsonify(ErrorResponse(code=code, message=message, details=details or []).model_dump())
    response.status_code = status_code
    return response
