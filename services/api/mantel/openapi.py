"""The SpecTree instance that validates requests and generates openapi.json."""

from typing import Any

from pydantic import BaseModel, ConfigDict
from spectree import Response, SpecTree

from mantel.errors import ErrorResponse


class ApiModel(BaseModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


def raise_validation_error(_request: Any, _response: Any, error: Exception | None, *_: Any) -> None:  # noqa: ANN401
    # SpecTree's default hook logs the rejected input, passwords included.
    if error is not None:
        raise error


api = SpecTree(
    "flask",
    title="Mantel API",
    version="1.0.0",
    mode="strict",
    before=raise_validation_error,
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent, child: child,
)


def declare_responses(model: type[BaseModel], *error_status_codes: int) -> Response:
    """Return a 200 response of `model`, and an ErrorResponse for each of `error_status_codes`."""
    error_models: dict[str, Any] = {f"HTTP_{code}": ErrorResponse for code in error_status_codes}
    return Response(HTTP_200=model, **error_models)
