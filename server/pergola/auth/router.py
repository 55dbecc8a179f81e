from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, Request
from fastapi.responses import HTMLResponse

from pergola.auth import email_codes, tokens
from pergola.auth.policy import EMAIL_CODE_LENGTH, SignInPolicyDependency
from pergola.auth.schemas import (
    EmailCodeAttempt,
    EmailCodeReceipt,
    EmailCodeRequest,
    RefreshRequest,
    SignInParameters,
    SignInRedirect,
    TokenPair,
    TokenRequest,
)
from pergola.config import SettingsDependency
from pergola.database import SessionDependency, SessionFactoryDependency
from pergola.mail import MailerDependency
from pergola.templating import templates

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; "
        "connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}

router = APIRouter(prefix="/auth", tags=["auth"])


@router.get("/sign-in", response_class=HTMLResponse)
async def get_sign_in_page(
    parameters: Annotated[SignInParameters, Query()], settings: SettingsDependency
) -> HTMLResponse:
    if parameters.redirect_uri not in settings.allowed_redirect_uris:
        page = templates.get_template("pages/invalid_link.html").render()
        return HTMLResponse(page, HTTPStatus.BAD_REQUEST, PAGE_HEADERS)
    page = templates.get_template("pages/sign_in.html").render(code_length=EMAIL_CODE_LENGTH)
    return HTMLResponse(page, headers=PAGE_HEADERS)


@router.post("/code")
async def send_email_code(
    body: EmailCodeRequest,
    request: Request,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
    policy: SignInPolicyDependency,
    mailer: MailerDependency,
) -> EmailCodeReceipt:
    request_id = await email_codes.send_email_code(
        session_factory,
        settings=settings,
        policy=policy,
        mailer=mailer,
        body=body,
        client_address=request.client.host if request.client else "unknown",
    )
    return EmailCodeReceipt(request_id=request_id)


@router.post("/verify")
async def verify_email_code(
    body: EmailCodeAttempt, session_factory: SessionFactoryDependency, settings: SettingsDependency
) -> SignInRedirect:
    url = await email_codes.verify_email_code(session_factory, settings=settings, attempt=body)
    return SignInRedirect(redirect_url=url)


@router.post("/token")
async def exchange_authorization_code(
    body: TokenRequest, session_factory: SessionFactoryDependency, settings: SettingsDependency
) -> TokenPair:
    return await tokens.exchange_authorization_code(session_factory, settings=settings, body=body)


@router.post("/refresh")
async def refresh_tokens(
    body: RefreshRequest, session_factory: SessionFactoryDependency, settings: SettingsDependency
) -> TokenPair:
    return await tokens.rotate_refresh_token(
        session_factory, settings=settings, refresh_token=body.refresh_token
    )


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def log_out(
    body: RefreshRequest, session: SessionDependency, settings: SettingsDependency
) -> None:
    await tokens.revoke_token_family(session, settings=settings, refresh_token=body.refresh_token)
