"""Renders emails from templates and sends them by SMTP."""

import asyncio
from dataclasses import dataclass
from email.header import Header
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr
from typing import Annotated, Protocol

import aiosmtplib
from fastapi import Depends, Request

from pergola.config import Settings
from pergola.dates import get_now
from pergola.errors import UnavailableError
from pergola.logs import describe_exception, logger
from pergola.templating import templates

# Below the app's request timeout of 15 s, so that the caller receives the 503.
SEND_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str
    html: str


class Mailer(Protocol):
    async def send_email(self, email: Email) -> None:
        """Send `email`, or raise `UnavailableError`."""


def render_email(template_name: str, *, recipient: str, subject: str, **context: object) -> Email:
    """Render `templates/emails/<template_name>.txt` and `.html` with `context`."""
    text, html = (
        templates.get_template(f"emails/{template_name}.{extension}").render(
            recipient=recipient, subject=subject, **context
        )
        for extension in ("txt", "html")
    )
    return Email(recipient=recipient, subject=subject, text=text, html=html)


def encode_subject(subject: str) -> str:
    """`message["Subject"] = subject` would decode a name's "=?...?=", line breaks included."""
    is_plain = subject.isascii() and "=?" not in subject
    return subject if is_plain else Header(subject, "utf-8", header_name="Subject").encode()


def build_message(email: Email, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email.recipient
    message.set_raw("Subject", encode_subject(email.subject))
    message["Date"] = format_datetime(get_now())
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(email.text)
    message.add_alternative(email.html, subtype="html")
    return message


@dataclass(frozen=True)
class SmtpMailer:
    settings: Settings

    async def send_email(self, email: Email) -> None:
        settings = self.settings
        password = settings.smtp_password
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    build_message(email, settings.mail_from),
                    recipients=[email.recipient],
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=settings.smtp_security == "tls",
                    # True requires the upgrade; the default, None, would fall back to plain text.
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("SMTP delivery failed: %s", describe_exception(error))
            raise UnavailableError(
                "mail_unavailable", "the SMTP server did not accept the email"
            ) from error


async def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.mailer
    return mailer


MailerDependency = Annotated[Mailer, Depends(get_mailer)]
