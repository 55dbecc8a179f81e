import re
from email.utils import parseaddr
from typing import Annotated, Literal

from fastapi import Depends, Request
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTER_COUNT = 10
PLACEHOLDER_PATTERN = re.compile(
    r"change.?(me|this)|replace.?(me|this)|placeholder|example|insecure|your.?secret", re.IGNORECASE
)


class DatabaseSettings(BaseSettings):
    """The subset of settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str
    # Each running job holds one connection for its lock, and needs another for its work.
    database_pool_size: int = Field(default=10, ge=4)
    # False for a pooler in transaction mode, which does not keep named prepared statements.
    database_statement_cache: bool = True


class Settings(DatabaseSettings):
    """Server settings, read from the environment variables of the same names."""

    # LISTEN receives nothing through a pooler in transaction mode, so it can bypass that pooler.
    database_listen_url: str | None = None
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    public_url: str = Field(pattern=r"^https?://[^/?#\s]+/?$")
    allowed_redirect_uris: Annotated[list[str], NoDecode] = ["com.pergola.app://auth"]

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str

    @field_validator("secret_key")
    @classmethod
    def refuse_weak_secret(cls, value: SecretStr) -> SecretStr:
        secret = value.get_secret_value()
        is_repetitive = len(set(secret)) < MIN_SECRET_KEY_DISTINCT_CHARACTER_COUNT
        if is_repetitive or PLACEHOLDER_PATTERN.search(secret):
            raise ValueError("SECRET_KEY must be random; generate one with `openssl rand -hex 32`")
        return value

    @field_validator("mail_from")
    @classmethod
    def require_sender_address(cls, value: str) -> str:
        if "@" not in parseaddr(value)[1]:
            raise ValueError("MAIL_FROM must hold an address, as in `Pergola <desk@example.com>`")
        return value

    @field_validator("allowed_redirect_uris", mode="before")
    @classmethod
    def split_comma_separated(cls, value: object) -> object:
        return [uri.strip() for uri in value.split(",")] if isinstance(value, str) else value


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
