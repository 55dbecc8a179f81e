from datetime import timedelta

from sqlalchemy import func, select

from pergola.auth.cleanup import delete_expired_credentials
from pergola.auth.models import SignInRequest, TokenFamily, User
from pergola.rate_limits.models import RateLimitEvent
from pergola.rate_limits.service import delete_expired_rate_limit_events


async def count_rows(session, *conditions):
    return await session.scalar(select(func.count()).where(*conditions))


async def test_only_expired_codes_are_deleted(sign_in, clock, job_context, session):
    await sign_in.request_code()
    clock.shift(timedelta(minutes=10))
    await sign_in.request_code()

    await delete_expired_credentials(job_context)

    assert await count_rows(session, SignInRequest.email == sign_in.email) == 1


async def test_only_expired_token_families_are_deleted(sign_in, clock, job_context, session):
    await sign_in.obtain_tokens()
    clock.shift(timedelta(days=60))
    await sign_in.obtain_tokens()

    await delete_expired_credentials(job_context)

    is_users_family = TokenFamily.user_subject == User.subject
    assert await count_rows(session, is_users_family, User.email == sign_in.email) == 1


async def test_only_expired_rate_limit_events_are_deleted(sign_in, clock, job_context, session):
    await sign_in.request_code()
    clock.shift(timedelta(minutes=15))
    await sign_in.request_code()

    await delete_expired_rate_limit_events(job_context)

    assert await count_rows(session, RateLimitEvent.key.endswith(sign_in.email)) == 1
