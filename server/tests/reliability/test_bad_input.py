"""No request gives a 5xx. Each starts from a valid one, so that it gets past the 404s."""

import asyncio
from base64 import urlsafe_b64encode
from uuid import uuid4

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies

from tests.factories import read_json
from tests.reliability.access_rules import RULES
from tests.reliability.api_requests import OPENAPI, build_request, list_fields, send_request
from tests.reliability.run_size import SCALE, SEED

SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
OPERATIONS = [operation for operation in RULES if list_fields(operation)]
EXAMPLE_COUNT = 6 * SCALE

EXTREME_TEXTS = [
    "",
    "a\x00b",
    "%_\\'\"<b>{0}",
    "x" * 5000,
    "NaN",
    "1e999999999",
    "1e-999999999",
    "0e-99999",
    "9" * 40,
    "9999-12-31",
    "0001-01-01",
    "2099-12-31",
    "2000-01-01",
    "9999-12",
    "=?utf-8?q?=0D=0A?=@example.com",
    urlsafe_b64encode(f"9999-12-31/{uuid4()}".encode()).decode(),
]
EXTREME_JSON_VALUES = ["\ud800", float("nan"), 1e308, 10**30, -1, None, [[]], {"\x00": "\x00"}]


async def build_current_request(tenant, operation):
    """Return the valid request with the booking's current version, which each success raises."""
    request = build_request(operation, tenant.ids)
    if "version" in (request["body"] or {}):
        booking = read_json(await tenant.client.get(f"/bookings/{request['path']['booking_id']}"))
        request["body"]["version"] = booking["version"]
    return request


@pytest.mark.parametrize("operation", OPERATIONS)
async def test_extreme_value_in_any_field_is_not_a_5xx(tenant, operation):
    failures = []
    for location, name in list_fields(operation):
        for value in EXTREME_TEXTS + (EXTREME_JSON_VALUES if location == "body" else []):
            request = await build_current_request(tenant, operation)
            request[location][name] = value
            status, _ = await send_request(tenant.client, operation, request)
            if status >= 500:
                failures.append((name, value, status))

    assert failures == []


@pytest.mark.parametrize("operation", OPERATIONS)
async def test_generated_request_is_not_a_5xx(tenant, operation):
    method, path = operation.split()
    headers = {"x-org-id": tenant.ids["org_id"]}
    cases = strategies.one_of(
        SCHEMA[path][method].as_strategy(generation_mode=mode, headers=headers)
        for mode in schemathesis.GenerationMode
    )
    loop = asyncio.get_running_loop()

    async def check_case(case, generator):
        request = await build_current_request(tenant, operation)
        merge_case(request, case, generator)
        status, text = await send_request(tenant.client, operation, request)
        assert status < 500, (request, text)

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        # Requests change the server's state, so an example cannot be replayed to shrink it.
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(cases, strategies.randoms(use_true_random=True))
    def check_cases(case, generator):
        asyncio.run_coroutine_threadsafe(check_case(case, generator), loop).result()

    # Hypothesis is synchronous, and the clients belong to this event loop.
    await asyncio.to_thread(check_cases)


def merge_case(request, case, generator):
    """Overwrite some of the valid request's fields with those that `case` generated."""
    for location, generated in (("query", case.query), ("body", case.body)):
        if isinstance(generated, dict) and request[location] is not None:
            names = generator.sample(sorted(generated), generator.randint(0, len(generated)))
            request[location] |= {name: generated[name] for name in names}
