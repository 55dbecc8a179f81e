"""The server's sign-in page, which ends in a fixed token."""

from http import HTTPStatus
from uuid import uuid4

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from starlette.datastructures import URL

from dev.logins import SIGN_IN_CODE
from dev.stand_in.store import StoreDependency
from dev.stand_in.switches import SwitchesDependency
from pergola.auth.access_tokens import ACCESS_TOKEN_LIFETIME, BearerCredentials
from pergola.auth.router import get_sign_in_page
from pergola.auth.schemas import (
    EmailCodeAttempt,
    EmailCodeReceipt,
    EmailCodeRequest,
    RefreshRequest,
    SignInRedirect,
    TokenPair,
    TokenRequest,
)
from pergola.errors import ApiError, UnauthorizedError

TOKEN = "stand-in-token"
TOKEN_PAIR = TokenPair(
    access_token=TOKEN, refresh_token=TOKEN, expires_in=ACCESS_TOKEN_LIFETIME.seconds
)

router = APIRouter(prefix="/auth")
router.get("/sign-in", response_class=HTMLResponse)(get_sign_in_page)


async def require_token(credentials: BearerCredentials, switches: SwitchesDependency) -> None:
    if credentials is None or credentials.credentials != TOKEN or switches.access_token_expired:
        raise UnauthorizedError("token_invalid", "the access token is invalid or expired")


@router.post("/code")
async def send_email_code(body: EmailCodeRequest, store: StoreDependency) -> EmailCodeReceipt:
    request_id = uuid4()
    url = URL(body.redirect_uri).include_query_params(code=TOKEN, state=body.state)
    store.redirect_urls[request_id] = str(url)
    return EmailCodeReceipt(request_id=request_id)


@router.post("/verify")
async def verify_email_code(body: EmailCodeAttempt, store: StoreDependency) -> SignInRedirect:
    if body.code != SIGN_IN_CODE or body.request_id not in store.redirect_urls:
        raise ApiError("code_incorrect", f"code must be {SIGN_IN_CODE}, for a known request_id")
    return SignInRedirect(redirect_url=store.redirect_urls.pop(body.request_id))


@router.post("/token")
async def exchange_authorization_code(
    body: TokenRequest, switches: SwitchesDependency
) -> TokenPair:
    switches.access_token_expired = switches.refresh_token_expired = False
    return TOKEN_PAIR


@router.post("/refresh")
async def refresh_tokens(body: RefreshRequest, switches: SwitchesDependency) -> TokenPair:
    if body.refresh_token != TOKEN or switches.refresh_token_expired:
        raise UnauthorizedError("refresh_refused", "refresh_token is invalid or expired")
    switches.access_token_expired = False
    return TOKEN_PAIR


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def log_out(body: RefreshRequest) -> None:
    """The fixed token stays valid."""
