"""API errors. Every failure is answered as `{code, message, details}`."""

from flask import Flask, Response, jsonify
from pydantic import BaseModel, ValidationError
from werkzeug.exceptions import HTTPException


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


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(ValidationError, handle_validation_error)
    app.register_error_handler(HTTPException, handle_http_exception)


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
    return create_error_response(error.code or 500, code, error.description or error.name)


def create_error_response(
    status_code: int, code: str, message: str, details: list[ErrorDetail] | None = None
) -> Response:
    response = jsonify(ErrorResponse(code=code, message=message, details=details or []).model_dump())
    response.status_code = status_code
    return response
