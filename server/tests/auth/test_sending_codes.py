import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from pergola.auth.policy import ADDRESS_SEND_LIMIT, CLIENT_SEND_LIMIT
from tests.factories import read_json
from tests.sign_in import extract_code, generate_email


async def test_both_email_parts_carry_the_code(sign_in, mailer):
    await sign_in.request_code()

    [email] = mailer.emails
    assert f">{extract_code(email.text)}<" in email.html


async def test_known_and_unknown_addresses_get_the_same_answer(sign_in, owner):
    known = read_json(await sign_in.request_code(email=owner.user.email))
    unknown = read_json(await sign_in.request_code())

    assert known.keys() == unknown.keys() == {"request_id"}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("redirect_uri", "https://example.com"),
        ("redirect_uri", "com.pergola.app://auth.example.com"),
        ("redirect_uri", "com.pergola.app://auth?next=1"),
        ("code_challenge", "short"),
        ("code_challenge_method", "plain"),
        ("state", "nul\x00"),
        ("email", "guest@example.com\r\nBcc: other@example.com"),
    ],
)
async def test_invalid_request_names_the_field_and_sends_nothing(sign_in, mailer, field, value):
    response = await sign_in.request_code(**{field: value})

    assert field in read_json(response, 422)["fields"]
    assert mailer.emails == []


async def test_address_limit_holds_under_concurrency(sign_in):
    limit = ADDRESS_SEND_LIMIT.max_count

    responses = await asyncio.gather(*(sign_in.request_code() for _ in range(limit + 15)))

    assert Counter(response.status_code for response in responses) == {200: limit, 429: 15}


async def test_client_limit_holds_under_concurrency(sign_in):
    limit = CLIENT_SEND_LIMIT.max_count

    responses = await asyncio.gather(
        *(sign_in.request_code(email=generate_email()) for _ in range(limit + 5))
    )

    assert Counter(response.status_code for response in responses) == {200: limit, 429: 5}


async def test_address_limit_ignores_case(sign_in):
    for _ in range(ADDRESS_SEND_LIMIT.max_count):
        await sign_in.request_code()

    assert (await sign_in.request_code(email=sign_in.email.upper())).status_code == 429


async def test_address_limit_ends_with_its_window(sign_in, clock):
    for _ in range(ADDRESS_SEND_LIMIT.max_count):
        await sign_in.request_code()
    clock.shift(ADDRESS_SEND_LIMIT.window + timedelta(seconds=1))

    assert (await sign_in.request_code()).status_code == 200


async def test_failed_sends_do_not_count_towards_the_address_limit(sign_in, mailer):
    mailer.is_available = False
    for _ in range(ADDRESS_SEND_LIMIT.max_count):
        assert (await sign_in.request_code()).status_code == 503
    mailer.is_available = True

    assert (await sign_in.request_code()).status_code == 200


async def test_no_connection_is_held_while_the_code_is_sent(sign_in, connection_counts_at_send):
    await sign_in.request_code()

    assert connection_counts_at_send == [0]
