import asyncio
from datetime import timedelta

import pytest

from tests.factories import read_json


@pytest.fixture
async def tokens(sign_in):
    return await sign_in.obtain_tokens()


async def log_out(sign_in, tokens):
    body = {"refresh_token": tokens["refresh_token"]}
    return await sign_in.client.post("/auth/logout", json=body)


async def test_refresh_rotates_the_refresh_token(sign_in, tokens):
    successor = read_json(await sign_in.refresh_tokens(tokens))

    assert successor["refresh_token"] != tokens["refresh_token"]


async def test_refresh_replaces_an_expired_access_token(sign_in, tokens, clock):
    clock.shift(timedelta(days=1))

    successor = read_json(await sign_in.refresh_tokens(tokens))

    assert (await sign_in.get_profile(successor)).status_code == 200


async def test_retry_after_a_lost_response_gets_the_same_successor(sign_in, tokens):
    first = read_json(await sign_in.refresh_tokens(tokens))
    second = read_json(await sign_in.refresh_tokens(tokens))

    assert first["refresh_token"] == second["refresh_token"]


async def test_concurrent_refreshes_get_the_same_successor(sign_in, tokens):
    responses = await asyncio.gather(*(sign_in.refresh_tokens(tokens) for _ in range(10)))

    assert len({read_json(response)["refresh_token"] for response in responses}) == 1


async def test_token_whose_successor_was_used_revokes_the_family(sign_in, tokens):
    successor = read_json(await sign_in.refresh_tokens(tokens))
    latest = read_json(await sign_in.refresh_tokens(successor))

    assert (await sign_in.refresh_tokens(tokens)).status_code == 401
    assert (await sign_in.refresh_tokens(latest)).status_code == 401


async def test_unused_refresh_token_expires_after_sixty_days(sign_in, tokens, clock):
    clock.shift(timedelta(days=60))

    assert read_json(await sign_in.refresh_tokens(tokens), 401)["code"] == "refresh_refused"


async def test_access_token_is_not_a_refresh_token(sign_in, tokens):
    response = await sign_in.refresh_tokens({"refresh_token": tokens["access_token"]})

    assert response.status_code == 401


async def test_logout_revokes_the_whole_family(sign_in, tokens):
    successor = read_json(await sign_in.refresh_tokens(tokens))

    await log_out(sign_in, tokens)

    assert (await sign_in.refresh_tokens(successor)).status_code == 401


async def test_logout_keeps_other_devices_signed_in(sign_in, tokens):
    await log_out(sign_in, await sign_in.obtain_tokens())

    assert (await sign_in.refresh_tokens(tokens)).status_code == 200


async def test_logout_with_a_revoked_token_is_a_401(sign_in, tokens):
    await log_out(sign_in, tokens)

    assert (await log_out(sign_in, tokens)).status_code == 401


async def test_logout_with_a_current_token_is_a_204(sign_in, tokens):
    assert (await log_out(sign_in, tokens)).status_code == 204
