import asyncio
from collections import Counter
from datetime import timedelta

from sqlalchemy import text

from tests.factories import read_json

WRONG_VERIFIER = "x" * 43


async def dump_table(session, table_name):
    return await session.scalar(text(f"SELECT json_agg({table_name})::text FROM {table_name}"))


async def test_first_sign_in_creates_the_account(sign_in):
    profile = read_json(await sign_in.get_profile(await sign_in.obtain_tokens()))

    assert (profile["email"], profile["memberships"]) == (sign_in.email, [])


async def test_later_sign_in_reaches_the_same_account(sign_in, owner):
    sign_in.email = owner.user.email

    profile = read_json(await sign_in.get_profile(await sign_in.obtain_tokens()))

    assert profile["id"] == owner.user.subject


async def test_wrong_verifier_is_refused(sign_in):
    code = await sign_in.obtain_authorization_code()

    response = await sign_in.exchange_code(code, WRONG_VERIFIER)

    assert read_json(response, 400)["code"] == "invalid_grant"


async def test_wrong_verifier_uses_the_code_up(sign_in):
    code = await sign_in.obtain_authorization_code()
    await sign_in.exchange_code(code, WRONG_VERIFIER)

    assert (await sign_in.exchange_code(code)).status_code == 400


async def test_authorization_code_works_once_under_concurrency(sign_in):
    code = await sign_in.obtain_authorization_code()

    responses = await asyncio.gather(*(sign_in.exchange_code(code) for _ in range(10)))

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 9}


async def test_authorization_code_expires_after_two_minutes(sign_in, clock):
    code = await sign_in.obtain_authorization_code()
    clock.shift(timedelta(minutes=2))

    assert (await sign_in.exchange_code(code)).status_code == 400


async def test_email_code_is_not_an_authorization_code(sign_in):
    attempt = await sign_in.obtain_attempt()

    assert (await sign_in.exchange_code(attempt["code"])).status_code == 400


async def test_email_code_is_stored_only_as_a_hash(sign_in, session):
    attempt = await sign_in.obtain_attempt()

    assert f'"{attempt["code"]}"' not in await dump_table(session, "sign_in_requests")


async def test_authorization_code_is_stored_only_as_a_hash(sign_in, session):
    code = await sign_in.obtain_authorization_code()

    assert code not in await dump_table(session, "sign_in_requests")


async def test_successor_token_is_stored_only_as_a_hash(sign_in, session):
    tokens = read_json(await sign_in.refresh_tokens(await sign_in.obtain_tokens()))

    assert tokens["refresh_token"] not in await dump_table(session, "refresh_tokens")
