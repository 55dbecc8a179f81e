import asyncio
from collections import Counter
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories import read_json
from tests.sign_in import parse_query


async def fail_five_times(sign_in):
    attempt = await sign_in.obtain_attempt()
    for _ in range(5):
        await sign_in.verify_wrong_code(attempt)
    return attempt


async def test_redirect_carries_only_a_code_and_the_state(sign_in):
    attempt = await sign_in.obtain_attempt(state="a&b=c d")

    url = read_json(await sign_in.verify_code(attempt))["redirect_url"]

    assert url.startswith("com.pergola.app://auth?")
    assert parse_query(url).keys() == {"code", "state"}
    assert parse_query(url)["state"] == "a&b=c d"


async def test_wrong_code_is_a_400(sign_in):
    response = await sign_in.verify_wrong_code(await sign_in.obtain_attempt())

    assert read_json(response, 400)["code"] == "code_incorrect"


async def test_unknown_request_is_a_400(sign_in):
    response = await sign_in.verify_code({"request_id": str(uuid4()), "code": "123456"})

    assert read_json(response, 400)["code"] == "code_expired"


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (10, 400)])
async def test_code_lasts_ten_minutes(sign_in, clock, elapsed_minutes, expected_status):
    attempt = await sign_in.obtain_attempt()
    clock.shift(timedelta(minutes=elapsed_minutes))

    assert (await sign_in.verify_code(attempt)).status_code == expected_status


async def test_code_works_once_under_concurrency(sign_in):
    attempt = await sign_in.obtain_attempt()

    responses = await asyncio.gather(*(sign_in.verify_code(attempt) for _ in range(10)))

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 9}


async def test_fifth_attempt_can_succeed(sign_in):
    attempt = await sign_in.obtain_attempt()
    for _ in range(4):
        await sign_in.verify_wrong_code(attempt)

    assert (await sign_in.verify_code(attempt)).status_code == 200


async def test_correct_code_is_refused_after_five_failures(sign_in):
    attempt = await fail_five_times(sign_in)

    assert read_json(await sign_in.verify_code(attempt), 400)["code"] == "too_many_attempts"


async def test_attempt_limit_holds_under_concurrency(sign_in):
    attempt = await sign_in.obtain_attempt()

    responses = await asyncio.gather(*(sign_in.verify_wrong_code(attempt) for _ in range(20)))

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"code_incorrect": 5, "too_many_attempts": 15}


async def test_resend_does_not_reset_the_hourly_failure_limit(sign_in):
    await fail_five_times(sign_in)
    await fail_five_times(sign_in)

    response = await sign_in.verify_code(await sign_in.obtain_attempt())

    assert read_json(response, 429)["code"] == "too_many_failures"


async def test_hourly_failure_limit_holds_under_concurrency(sign_in):
    attempts = [await sign_in.obtain_attempt() for _ in range(4)]

    responses = await asyncio.gather(*map(sign_in.verify_wrong_code, attempts * 5))

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"code_incorrect": 10, "too_many_failures": 10}


async def test_failures_stop_counting_after_an_hour(sign_in, clock):
    await fail_five_times(sign_in)
    await fail_five_times(sign_in)
    clock.shift(timedelta(hours=1))

    assert (await sign_in.verify_code(await sign_in.obtain_attempt())).status_code == 200
