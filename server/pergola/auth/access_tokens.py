from datetime import UTC, datetime, timedelta
from typing import Annotated, Any

import jwt
from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pergola.config import Settings
from pergola.dates import get_now
from pergola.errors import UnauthorizedError

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)


def create_access_token(user_subject: str, settings: Settings) -> str:
    claims = {"sub": user_subject, "exp": get_now() + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def decode_access_token(
    credentials: HTTPAuthorizationCredentials | None, settings: Settings
) -> dict[str, Any]:
    if credentials is None:
        raise UnauthorizedError("token_missing", "the Authorization header has no bearer token")
    try:
        return jwt.decode(
            credentials.credentials,
            load_signing_key(settings),
            algorithms=[ALGORITHM],
            options={"require": ["sub", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(
            "token_invalid", "the access token is invalid or expired"
        ) from error


async def get_user_subject(request: Request, credentials: BearerCredentials) -> str:
    return str(decode_access_token(credentials, request.app.state.settings)["sub"])


async def get_token_expiry(request: Request, credentials: BearerCredentials) -> datetime:
    claims = decode_access_token(credentials, request.app.state.settings)
    return datetime.fromtimestamp(claims["exp"], UTC)


UserSubject = Annotated[str, Depends(get_user_subject)]
TokenExpiry = Annotated[datetime, Depends(get_token_expiry)]
