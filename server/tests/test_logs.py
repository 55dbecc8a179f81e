import logging

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from pergola.logs import install_log_filters
from tests.factories import read_json
from tests.sign_in import SignInFlow


async def test_log_of_a_sign_in_holds_no_code_or_token(live_server):
    sign_in = SignInFlow(
        live_server.accounts.create_anonymous(),
        lambda recipient: live_server.inbox.list_messages(recipient)[-1]["Subject"],
    )
    code = await sign_in.obtain_authorization_code()
    tokens = read_json(await sign_in.exchange_code(code))
    read_json(await sign_in.get_profile(tokens))

    log = live_server.read_log()
    assert "POST /auth/token" in log
    for secret in (code, tokens["access_token"], tokens["refresh_token"], sign_in.email):
        assert secret not in log


@pytest.mark.parametrize(
    ("target", "expected_path"),
    [
        ("/bookings?search_query=confidential", "/bookings"),
        ("/calendar-feeds/confidential.ics", "/calendar-feeds/"),
    ],
)
async def test_access_log_omits_queries_and_feed_secrets(live_server, target, expected_path):
    await live_server.accounts.create_anonymous().get(target)

    assert f'"GET {expected_path} HTTP/1.1"' in live_server.read_log()
    assert "confidential" not in live_server.read_log()


async def test_logged_exception_omits_the_values_in_its_message(session, caplog):
    install_log_filters()
    guest_name = "Marta Ruiz"
    with pytest.raises(DBAPIError, match=guest_name) as raised:
        await session.execute(text("SELECT CAST(:name AS text)::int"), {"name": guest_name})

    logging.getLogger("uvicorn.error").error("request failed", exc_info=raised.value)

    assert "SQLSTATE 22P02" in caplog.text
    assert guest_name not in caplog.text
