from sqlalchemy import delete, exists

from pergola.auth.models import RefreshToken, SignInRequest, TokenFamily
from pergola.dates import get_now
from pergola.scheduler import JobContext


async def delete_expired_credentials(context: JobContext) -> None:
    now = get_now()
    for statement in (
        delete(SignInRequest).where(SignInRequest.expires_at <= now),
        delete(RefreshToken).where(RefreshToken.expires_at <= now),
        delete(TokenFamily).where(~exists().where(RefreshToken.family_id == TokenFamily.id)),
    ):
        # One transaction each: a revocation locks the family first and its tokens second.
        async with context.session_factory.begin() as session:
            await session.execute(statement)
