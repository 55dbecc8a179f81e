import secrets

import pytest
from pydantic import ValidationError

from pergola.auth.policy import SignInPolicy
from pergola.config import Settings
from pergola.main import create_app


@pytest.fixture(autouse=True)
def _set_required_variables(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/unused")
    monkeypatch.setenv("SECRET_KEY", secrets.token_hex())
    monkeypatch.setenv("PUBLIC_URL", "https://api.example.com")
    monkeypatch.setenv("MAIL_FROM", "Pergola <no-reply@example.com>")


@pytest.mark.parametrize("name", ["SECRET_KEY", "PUBLIC_URL", "MAIL_FROM"])
def test_production_entry_requires_the_setting(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        create_app()


@pytest.mark.parametrize("name", ["PUBLIC_URL", "MAIL_FROM"])
def test_production_entry_refuses_a_bare_host_name(monkeypatch, name):
    monkeypatch.setenv(name, "api.example.com")

    with pytest.raises(ValidationError, match=name.lower()):
        create_app()


@pytest.mark.parametrize(
    "secret", ["k3Vq8zN1xWb7Tg5R", "ab" * 32, "change-me-to-a-long-random-string-please"]
)
def test_production_entry_refuses_a_weak_secret(monkeypatch, secret):
    monkeypatch.setenv("SECRET_KEY", secret)

    with pytest.raises(ValidationError, match="secret_key"):
        create_app()


def test_production_entry_uses_random_codes_and_the_standard_limits():
    assert create_app().state.sign_in_policy == SignInPolicy()


def test_redirect_uris_are_comma_separated(monkeypatch):
    monkeypatch.setenv("ALLOWED_REDIRECT_URIS", "one://auth, two://auth")

    assert Settings().allowed_redirect_uris == ["one://auth", "two://auth"]
