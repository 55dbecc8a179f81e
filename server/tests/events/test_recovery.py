"""Each test has a server of its own, because it disturbs that server."""

import pytest
from sqlalchemy import text

from dev.databases import create_temporary_database
from pergola.events.listener import APPLICATION_NAME
from tests.event_streams import RESYNC, open_event_stream
from tests.live_server import run_live_server


@pytest.fixture
async def live_server(tmp_path):
    async with (
        create_temporary_database("pergola_recovery") as url,
        run_live_server(url, tmp_path) as server,
    ):
        yield server


async def test_stream_resyncs_after_the_listen_connection_is_dropped(accounts, owner):
    statement = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )
    async with open_event_stream(owner) as stream, accounts.app.state.session_factory() as session:
        await session.execute(statement, {"name": APPLICATION_NAME})

        assert await stream.read_event() == RESYNC


async def test_sigterm_ends_open_streams_and_the_server(live_server, owner):
    async with open_event_stream(owner) as stream:
        await live_server.terminate_process()

        assert await stream.read_event() is None
    assert live_server.read_log().count("Application shutdown complete") == 2
