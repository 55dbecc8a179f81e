import asyncio
from uuid import uuid4

import pytest

from pergola.events import listener
from pergola.events.broker import Broker
from pergola.events.publisher import Change, publish_change
from tests.polling import WAIT_TIMEOUT_SECONDS

ORG_ID = uuid4()


@pytest.fixture
async def queue(proxy, monkeypatch):
    monkeypatch.setattr(listener, "HEARTBEAT_INTERVAL_SECONDS", 0.1)
    monkeypatch.setattr(listener, "HEARTBEAT_TIMEOUT_SECONDS", 1)
    broker = Broker()
    async with listener.run_listener(proxy.url, broker):
        with broker.subscribe(org_id=ORG_ID, user_subject="user") as queue:
            yield queue


async def read_message(queue):
    return await asyncio.wait_for(queue.get(), WAIT_TIMEOUT_SECONDS)


async def publish_new_change(session):
    change = Change(org_id=ORG_ID, type="booking", id=uuid4())
    await publish_change(session, change)
    return change


async def test_rolled_back_change_is_not_delivered(queue, session):
    await publish_new_change(session)
    await session.rollback()
    committed_change = await publish_new_change(session)
    await session.commit()

    assert await read_message(queue) == committed_change


async def test_silently_dead_connection_is_replaced_with_a_resync(proxy, queue):
    proxy.mute_connections()

    assert await read_message(queue) == "resync"


async def test_changes_are_delivered_again_after_a_database_restart(proxy, queue, session):
    proxy.stop_server()
    await proxy.start_server()
    await read_message(queue)

    change = await publish_new_change(session)
    await session.commit()

    assert await read_message(queue) == change
