import re

import pytest

from tests.sign_in import SIGN_IN_PARAMETERS


async def get_page(sign_in, **parameters):
    return await sign_in.client.get("/auth/sign-in", params={**SIGN_IN_PARAMETERS, **parameters})


async def test_page_offers_one_time_code_autofill(sign_in):
    assert 'autocomplete="one-time-code"' in (await get_page(sign_in)).text


async def test_page_allows_only_its_own_scripts_and_no_framing(sign_in):
    policy = (await get_page(sign_in)).headers["Content-Security-Policy"].split("; ")

    assert {"default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"} <= set(policy)


async def test_page_assets_are_served(sign_in):
    paths = re.findall(r'"(assets/[^"]+)"', (await get_page(sign_in)).text)

    assert {(await sign_in.client.get(f"/auth/{path}")).status_code for path in paths} == {200}


async def test_page_does_not_echo_the_state(sign_in):
    assert "injected" not in (await get_page(sign_in, state='"><b>injected</b>')).text


@pytest.mark.parametrize("redirect_uri", ["https://example.com", "com.pergola.app://auth/other"])
async def test_page_has_no_form_for_an_unlisted_redirect_uri(sign_in, redirect_uri):
    response = await get_page(sign_in, redirect_uri=redirect_uri)

    assert response.status_code == 400
    assert "<form" not in response.text
