from typing import Annotated

from fastapi import Depends
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.auth.access_tokens import UserSubject
from pergola.auth.models import User
from pergola.database import SessionDependency
from pergola.errors import UnauthorizedError


async def lock_user(session: AsyncSession, user_subject: str, *, is_exclusive: bool) -> User:
    """Lock the user exclusively to delete it, or shared to keep it from being deleted."""
    user = await session.scalar(
        select(User)
        .where(User.subject == user_subject)
        .with_for_update(read=not is_exclusive, key_share=not is_exclusive)
    )
    if user is None:
        raise UnauthorizedError("token_invalid", "the access token's account was deleted")
    return user


async def get_user(session: SessionDependency, user_subject: UserSubject) -> User:
    return await lock_user(session, user_subject, is_exclusive=False)


UserDependency = Annotated[User, Depends(get_user)]
