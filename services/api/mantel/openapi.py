"""Request validation and the OpenAPI document, both from the routes' pydantic schemas."""

from collections.abc import Callable
from functools import wraps
from typing import Any, cast

from flask import request
from flask.json.provider import DefaultJSONProvider
from flask.typing import ResponseReturnValue
from pydantic import BaseModel, ConfigDict
from spectree import Response, SecurityScheme, SpecTree
from spectree.models import SecureType, SecuritySchemeData
from werkzeug.exceptions import UnsupportedMediaType

from mantel.errors import ErrorResponse

View = Callable[..., ResponseReturnValue]
NoContent = tuple[str, int]
NO_CONTENT: NoContent = ("", 204)
UPLOAD_OPERATION_IDS: set[str] = set()
DOWNLOAD_MEDIA_TYPES: dict[str, str] = {}


class ApiModel(BaseModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True, from_attributes=True)


class DepthSafeJsonProvider(DefaultJSONProvider):
    """Reports excessive nesting as malformed JSON."""

    def loads(self, s: str | bytes, **kwargs: object) -> object:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("The JSON document is nested too deeply") from error


def raise_validation_error(_request: object, _response: object, error: Exception | None, *_: object) -> None:
    # SpecTree's default hook logs the rejected input, passwords included.
    if error is not None:
        raise error


def validate_json_request(_request: object, _response: object, error: Exception | None, *_: object) -> None:
    # SpecTree skips the validation of a JSON body that is labelled as a form.
    if not request.is_json:
        raise UnsupportedMediaType("Content-Type must be application/json")
    raise_validation_error(_request, _response, error)


api = SpecTree(
    "flask",
    title="Mantel API",
    version="1.0.0",
    mode="strict",
    before=raise_validation_error,
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent, child: child,
    security_schemes=[
        SecurityScheme(name="bearer", data=SecuritySchemeData(type=SecureType.HTTP, scheme="bearer"))
    ],
    security={"bearer": []},
)


def declare_operation(
    operation_id: str, response_model: type[BaseModel] | None = None, **options: object
) -> Callable[[Callable[..., object]], View]:
    """Validate a view's `json` parameter, and document its 200 response, or 204 without a model."""

    def decorate(view: Callable[..., object]) -> View:
        validate = api.validate(
            resp=Response(HTTP_200=response_model) if response_model else Response("HTTP_204"),
            operation_id=operation_id,
            before=validate_json_request if "json" in view.__annotations__ else None,
            **cast(dict[str, Any], options),
        )
        return cast(View, validate(view))

    return decorate


def declare_upload(operation_id: str) -> Callable[[Callable[..., object]], View]:
    """Document a view that takes a raw body and answers 204."""
    UPLOAD_OPERATION_IDS.add(operation_id)
    return declare_operation(operation_id)


def declare_download(operation_id: str, media_type: str) -> Callable[[View], View]:
    """Document a view that answers with a file."""
    DOWNLOAD_MEDIA_TYPES[operation_id] = media_type

    def decorate(view: View) -> View:
        # Calls the view directly, because SpecTree's wrapper reads the whole response into memory.
        @wraps(declare_operation(operation_id)(view))
        def stream_file(**arguments: object) -> ResponseReturnValue:
            return view(**arguments)

        return stream_file

    return decorate


def build_openapi_document() -> dict[str, Any]:
    document: dict[str, Any] = api.spec
    for operations in document["paths"].values():
        for operation in operations.values():
            complete_operation(operation)
    return document


def complete_operation(operation: dict[str, Any]) -> None:
    """Add what SpecTree cannot declare: binary bodies, and one error shape for every failure status."""
    binary = {"schema": {"type": "string", "format": "binary"}}
    if operation["operationId"] in UPLOAD_OPERATION_IDS:
        operation["requestBody"] = {"required": True, "content": {"application/octet-stream": binary}}
    if media_type := DOWNLOAD_MEDIA_TYPES.get(operation["operationId"]):
        operation["responses"] = {"200": {"description": "OK", "content": {media_type: binary}}}
    error = {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}
    operation["responses"].pop("422", None)
    operation["responses"]["default"] = {"description": "Error", "content": {"application/json": error}}
