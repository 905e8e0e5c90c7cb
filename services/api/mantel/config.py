"""Typed settings, read from the environment."""

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    database_url: str = "postgresql://localhost/mantel"
    jwt_secret_key: SecretStr = Field(min_length=32)
