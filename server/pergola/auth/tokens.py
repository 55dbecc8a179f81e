"""Issues, rotates and revokes token pairs."""

import secrets

from sqlalchemy import ColumnElement, and_, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.auth.access_tokens import ACCESS_TOKEN_LIFETIME, create_access_token
from pergola.auth.hashing import compute_code_challenge, compute_hmac
from pergola.auth.models import RefreshToken, SignInRequest, TokenFamily, User
from pergola.auth.policy import REFRESH_TOKEN_LIFETIME
from pergola.auth.schemas import TokenPair, TokenRequest
from pergola.config import Settings
from pergola.database import SessionFactory
from pergola.dates import get_now
from pergola.errors import ApiError, UnauthorizedError


class RefreshRefusedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("refresh_refused", "refresh_token is unknown, expired or revoked")


def match_token(settings: Settings, refresh_token: str) -> ColumnElement[bool]:
    return and_(
        RefreshToken.token_hash == compute_hmac(settings, "refresh_token", refresh_token),
        RefreshToken.expires_at > get_now(),
    )


def build_token_pair(settings: Settings, family: TokenFamily, refresh_token: str) -> TokenPair:
    return TokenPair(
        access_token=create_access_token(family.user_subject, settings),
        refresh_token=refresh_token,
        expires_in=int(ACCESS_TOKEN_LIFETIME.total_seconds()),
    )


def build_token_record(settings: Settings, family: TokenFamily, refresh_token: str) -> RefreshToken:
    return RefreshToken(
        token_hash=compute_hmac(settings, "refresh_token", refresh_token),
        family_id=family.id,
        generation=family.latest_generation,
        expires_at=get_now() + REFRESH_TOKEN_LIFETIME,
    )


async def start_token_family(session: AsyncSession, *, settings: Settings, email: str) -> TokenPair:
    """Sign `email` in, creating its user on the first occasion."""
    result = await session.execute(
        insert(User)
        .values(email=email)
        # Unlike DO NOTHING, this update returns the existing row.
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.subject)
    )
    family = TokenFamily(user_subject=result.scalar_one())
    session.add(family)
    await session.flush()
    refresh_token = secrets.token_urlsafe()
    session.add(build_token_record(settings, family, refresh_token))
    return build_token_pair(settings, family, refresh_token)


async def exchange_authorization_code(
    session_factory: SessionFactory, *, settings: Settings, body: TokenRequest
) -> TokenPair:
    """Exchange the code for tokens. A wrong `code_verifier` also uses the code up."""
    code_hash = compute_hmac(settings, "authorization_code", body.code)
    async with session_factory.begin() as session:
        request = await session.scalar(
            delete(SignInRequest)
            .where(
                SignInRequest.authorization_code_hash == code_hash,
                SignInRequest.expires_at > get_now(),
            )
            .returning(SignInRequest)
        )
        if request and request.code_challenge == compute_code_challenge(body.code_verifier):
            return await start_token_family(session, settings=settings, email=request.email)
    raise ApiError("invalid_grant", "code is unknown, used or expired, or code_verifier is wrong")


async def rotate_refresh_token(
    session_factory: SessionFactory, *, settings: Settings, refresh_token: str
) -> TokenPair:
    """Return the token's successor: the same one on a retry, until that successor is used.

    After that, the token can only be a copy, and presenting it revokes its family.
    """
    successor = compute_hmac(settings, "successor_token", refresh_token)
    async with session_factory.begin() as session:
        result = await session.execute(
            select(TokenFamily, RefreshToken.generation)
            .join(RefreshToken)
            .where(match_token(settings, refresh_token))
            .with_for_update(of=TokenFamily)
        )
        if row := result.one_or_none():
            family, generation = row
            if generation == family.latest_generation:
                family.latest_generation += 1
                session.add(build_token_record(settings, family, successor))
            if generation + 1 == family.latest_generation:
                return build_token_pair(settings, family, successor)
            await session.delete(family)
    raise RefreshRefusedError


async def revoke_token_family(
    session: AsyncSession, *, settings: Settings, refresh_token: str
) -> None:
    family_id = await session.scalar(
        delete(TokenFamily)
        .where(TokenFamily.id == RefreshToken.family_id, match_token(settings, refresh_token))
        .returning(TokenFamily.id)
    )
    if family_id is None:
        raise RefreshRefusedError
