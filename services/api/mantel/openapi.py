"""Request validation and the OpenAPI document, both from the routes' pydantic schemas."""

from collections.abc import Callable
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


def build_openapi_document() -> dict[str, Any]:
    """Return SpecTree's document, with the error shape declared for every failure status."""
    document: dict[str, Any] = api.spec
    error_content = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}}
    for operations in document["paths"].values():
        for operation in operations.values():
            operation["responses"].pop("422", None)
            operation["responses"]["default"] = {"description": "Error", "content": error_content}
    return document
