from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from mantel.auth.passwords import MAX_PASSWORD_BYTES
from mantel.openapi import ApiModel


def normalize_email(value: str) -> str:
    try:
        address = validate_email(value, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "email is not a valid address") from error
    return str(address.ascii_email).lower()


def validate_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise PydanticCustomError("string_too_long", "password must not exceed 72 bytes in UTF-8")
    return password


Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=254),
    AfterValidator(normalize_email),
    Field(json_schema_extra={"format": "email"}),
]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=8, max_length=MAX_PASSWORD_BYTES),
    AfterValidator(validate_password_size),
]
Credential = Annotated[str, StringConstraints(max_length=1_000)]


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword


class SignInRequest(ApiModel):
    email: Email
    password: Credential


class LinkRequest(ApiModel):
    email: Email


class ConsumeLinkRequest(ApiModel):
    token: Credential


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str
