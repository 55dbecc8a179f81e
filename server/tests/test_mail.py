import ssl
import subprocess

import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from pergola.errors import UnavailableError
from pergola.mail import Email, SmtpMailer
from tests.smtp_inbox import LOOPBACK, SmtpInbox

EMAIL = Email("ines@example.com", "Olá, Inês", text="Plain part", html="<p>HTML part</p>")


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context whose self-signed certificate the client trusts."""
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
        f" -subj /CN=inbox -addext subjectAltName=IP:{LOOPBACK}"
    )
    subprocess.run(command.split(), cwd=tmp_path, check=True, capture_output=True)
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "key.pem")
    return context


@pytest.fixture
def send_email(settings):
    async def send_to_inbox(inbox, smtp_security, **fields):
        update = {"smtp_host": LOOPBACK, "smtp_port": inbox.port, "smtp_security": smtp_security}
        await SmtpMailer(settings.model_copy(update=update | fields)).send_email(EMAIL)

    return send_to_inbox


async def test_message_has_a_text_and_an_html_part(send_email):
    with SmtpInbox() as inbox:
        await send_email(inbox, "none")

    [message] = inbox.list_messages(EMAIL.recipient)
    assert [part.get_content().strip() for part in message.iter_parts()] == [EMAIL.text, EMAIL.html]


async def test_tls_mode_delivers_over_implicit_tls(send_email, tls_context):
    with SmtpInbox(ssl_context=tls_context) as inbox:
        await send_email(inbox, "tls")

    assert [message["Subject"] for message in inbox.messages] == [EMAIL.subject]


async def test_starttls_mode_upgrades_and_authenticates(send_email, tls_context):
    def authenticate_client(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"user", b"password"))

    with SmtpInbox(
        tls_context=tls_context, auth_required=True, authenticator=authenticate_client
    ) as inbox:
        await send_email(
            inbox, "starttls", smtp_username="user", smtp_password=SecretStr("password")
        )

    assert len(inbox.messages) == 1


async def test_starttls_mode_never_falls_back_to_plain_text(send_email):
    with SmtpInbox() as inbox, pytest.raises(UnavailableError):
        await send_email(inbox, "starttls")


async def test_untrusted_certificate_is_refused(send_email, tls_context, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with SmtpInbox(tls_context=tls_context) as inbox, pytest.raises(UnavailableError):
        await send_email(inbox, "starttls")


async def test_stopped_smtp_server_is_unavailable(send_email):
    with pytest.raises(UnavailableError):
        await send_email(SmtpInbox(), "none")
