from typing import Annotated, Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32


class DatabaseSettings(BaseSettings):
    """The subset of settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    """Server settings, read from the environment variables of the same names."""

    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    public_url: str = "http://localhost:8000"
    allowed_redirect_uris: Annotated[list[str], NoDecode] = ["com.pergola.app://auth"]

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str = "Pergola <no-reply@localhost>"

    @field_validator("allowed_redirect_uris", mode="before")
    @classmethod
    def split_comma_separated(cls, value: object) -> object:
        return [uri.strip() for uri in value.split(",")] if isinstance(value, str) else value
