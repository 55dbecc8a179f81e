from datetime import timedelta
from typing import Annotated

import jwt
from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pergola.config import Settings
from pergola.dates import get_now
from pergola.errors import UnauthorizedError

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)

bearer_scheme = HTTPBearer(auto_error=False)


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)


def create_access_token(user_subject: str, settings: Settings) -> str:
    claims = {"sub": user_subject, "exp": get_now() + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


async def get_user_subject(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError("token_missing", "the Authorization header has no bearer token")
    try:
        claims = jwt.decode(
            credentials.credentials,
            load_signing_key(request.app.state.settings),
            algorithms=[ALGORITHM],
            options={"require": ["sub", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(
            "token_invalid", "the access token is invalid or expired"
        ) from error
    return str(claims["sub"])


UserSubject = Annotated[str, Depends(get_user_subject)]
