"""Sends and verifies the emailed code. Neither step reads `users`, so neither reveals one."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from starlette.datastructures import URL

from pergola.auth.hashing import compute_hmac
from pergola.auth.models import SignInRequest
from pergola.auth.policy import (
    AUTHORIZATION_CODE_LIFETIME,
    EMAIL_CODE_LIFETIME,
    FAILURE_LIMIT,
    MAX_ATTEMPT_COUNT,
    SignInPolicy,
)
from pergola.auth.schemas import EmailCodeAttempt, EmailCodeRequest
from pergola.config import Settings
from pergola.database import SessionFactory
from pergola.dates import get_now
from pergola.errors import ApiError, FieldError
from pergola.mail import Email, Mailer, render_email
from pergola.rate_limits.service import (
    check_rate_limit,
    consume_rate_limit,
    record_event,
    refund_when_unavailable,
)


def hash_email_code(settings: Settings, request_id: UUID, code: str) -> str:
    return compute_hmac(settings, "email_code", f"{request_id}:{code}")


def render_code_email(recipient: str, code: str) -> Email:
    return render_email(
        "sign_in_code",
        recipient=recipient,
        subject=f"{code} is your Pergola sign-in code",
        code=code,
        lifetime_minutes=EMAIL_CODE_LIFETIME // timedelta(minutes=1),
    )


async def send_email_code(
    session_factory: SessionFactory,
    *,
    settings: Settings,
    policy: SignInPolicy,
    mailer: Mailer,
    body: EmailCodeRequest,
    client_address: str,
) -> UUID:
    """Commit the request, then email its code with no connection held. Return the request id."""
    if body.redirect_uri not in settings.allowed_redirect_uris:
        raise FieldError(
            "redirect_uri", "not_allowed", "redirect_uri is not in ALLOWED_REDIRECT_URIS"
        )
    request_id = uuid4()
    code = policy.generate_email_code()
    async with session_factory.begin() as session:
        await consume_rate_limit(session, policy.client_send_limit, subject=client_address)
        event_id = await consume_rate_limit(session, policy.address_send_limit, subject=body.email)
        session.add(
            SignInRequest(
                id=request_id,
                **body.model_dump(exclude={"code_challenge_method"}),
                email_code_hash=hash_email_code(settings, request_id, code),
                expires_at=get_now() + EMAIL_CODE_LIFETIME,
            )
        )
    async with refund_when_unavailable(session_factory, event_id):
        await mailer.send_email(render_code_email(body.email, code))
    return request_id


def issue_authorization_code(request: SignInRequest, settings: Settings) -> str:
    """Replace the email code with an authorization code, and return the URL that carries it."""
    code = secrets.token_urlsafe()
    request.email_code_hash = None
    request.authorization_code_hash = compute_hmac(settings, "authorization_code", code)
    request.expires_at = get_now() + AUTHORIZATION_CODE_LIFETIME
    return str(URL(request.redirect_uri).include_query_params(code=code, state=request.state))


async def verify_email_code(
    session_factory: SessionFactory, *, settings: Settings, attempt: EmailCodeAttempt
) -> str:
    """Return the redirect URL. A failed attempt is committed before its error is raised."""
    async with session_factory.begin() as session:
        request = await session.get(SignInRequest, attempt.request_id, with_for_update=True)
        if request is None or request.email_code_hash is None or request.expires_at <= get_now():
            raise ApiError("code_expired", "request_id is unknown, used or expired")
        if request.failed_attempt_count >= MAX_ATTEMPT_COUNT:
            raise ApiError("too_many_attempts", f"request_id allows {MAX_ATTEMPT_COUNT} attempts")
        await check_rate_limit(session, FAILURE_LIMIT, subject=request.email)

        attempt_hash = hash_email_code(settings, request.id, attempt.code)
        if hmac.compare_digest(attempt_hash, request.email_code_hash):
            return issue_authorization_code(request, settings)
        request.failed_attempt_count += 1
        record_event(session, FAILURE_LIMIT, subject=request.email)
    raise ApiError("code_incorrect", "code does not match the emailed code")
