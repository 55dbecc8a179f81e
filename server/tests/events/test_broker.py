from contextlib import ExitStack
from uuid import uuid4

import pytest

from pergola.errors import RateLimitError
from pergola.events.broker import MAX_QUEUED_MESSAGE_COUNT, MAX_STREAMS_PER_USER, Broker
from pergola.events.publisher import Change

ORG_ID = uuid4()


@pytest.fixture
def broker():
    return Broker()


def subscribe_user(broker):
    return broker.subscribe(org_id=ORG_ID, user_subject="user")


def test_overflowing_queue_collapses_to_one_resync(broker):
    with subscribe_user(broker) as queue:
        for _ in range(MAX_QUEUED_MESSAGE_COUNT + 1):
            broker.dispatch_change(Change(org_id=ORG_ID, type="booking", id=uuid4()))

    assert queue.get_nowait() == "resync"
    assert queue.empty()


def test_streams_per_user_are_limited(broker):
    with ExitStack() as stack:
        for _ in range(MAX_STREAMS_PER_USER):
            stack.enter_context(subscribe_user(broker))

        with pytest.raises(RateLimitError):
            stack.enter_context(subscribe_user(broker))


def test_closed_stream_leaves_no_state(broker):
    with subscribe_user(broker):
        pass

    assert (broker.queues_by_org, broker.stream_counts) == ({}, {})
