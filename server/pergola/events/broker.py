"""Distributes the changes that this worker receives to its open streams."""

import asyncio
from collections import Counter, defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Literal
from uuid import UUID

from pergola.errors import RateLimitError
from pergola.events.publisher import Change

MAX_STREAMS_PER_USER = 20
MAX_QUEUED_MESSAGE_COUNT = 100

Message = Change | Literal["resync"]
MessageQueue = asyncio.Queue[Message]


def enqueue_resync(queue: MessageQueue) -> None:
    """Replace the queued messages, which a resync makes redundant."""
    while not queue.empty():
        queue.get_nowait()
    queue.put_nowait("resync")


class Broker:
    def __init__(self) -> None:
        self.queues_by_org: defaultdict[UUID, set[MessageQueue]] = defaultdict(set)
        self.stream_counts: Counter[str] = Counter()

    @contextmanager
    def subscribe(self, *, org_id: UUID, user_subject: str) -> Iterator[MessageQueue]:
        if self.stream_counts[user_subject] >= MAX_STREAMS_PER_USER:
            raise RateLimitError(
                "too_many_streams", f"a user may open {MAX_STREAMS_PER_USER} streams per worker"
            )
        queue = MessageQueue(MAX_QUEUED_MESSAGE_COUNT)
        self.queues_by_org[org_id].add(queue)
        self.stream_counts[user_subject] += 1
        try:
            yield queue
        finally:
            self.queues_by_org[org_id].remove(queue)
            if not self.queues_by_org[org_id]:
                del self.queues_by_org[org_id]
            self.stream_counts[user_subject] -= 1
            if not self.stream_counts[user_subject]:
                del self.stream_counts[user_subject]

    def dispatch_change(self, change: Change) -> None:
        for queue in self.queues_by_org.get(change.org_id, ()):
            if queue.full():
                enqueue_resync(queue)
            else:
                queue.put_nowait(change)

    def dispatch_resync(self) -> None:
        for queues in self.queues_by_org.values():
            for queue in queues:
                enqueue_resync(queue)
