"""Runs periodic jobs. Every worker schedules them; an advisory lock admits one at a time."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import text

from pergola.advisory_locks import try_advisory_lock
from pergola.database import SessionFactory
from pergola.dates import get_now
from pergola.logs import logger
from pergola.mail import Mailer

# The transaction that holds a job's lock is idle for as long as the job runs.
EXTEND_IDLE_TIMEOUT = text("SET LOCAL idle_in_transaction_session_timeout = '1h'")


@dataclass(frozen=True)
class JobContext:
    session_factory: SessionFactory
    mailer: Mailer


@dataclass(frozen=True)
class Job:
    """`function` runs at start-up and then every `interval`, so it must be idempotent."""

    function: Callable[[JobContext], Awaitable[None]]
    interval: timedelta


async def run_job(job: Job, context: JobContext) -> None:
    """Run `job` unless another worker is running it. A failure waits for the next interval."""
    job_name = job.function.__name__
    try:
        async with context.session_factory.begin() as lock_session:
            if await try_advisory_lock(lock_session, f"job:{job_name}"):
                await lock_session.execute(EXTEND_IDLE_TIMEOUT)
                await job.function(context)
    except Exception:
        logger.exception("job %s failed", job_name)


@asynccontextmanager
async def run_scheduler(jobs: Iterable[Job], context: JobContext) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            run_job,
            "interval",
            args=(job, context),
            seconds=job.interval.total_seconds(),
            next_run_time=get_now(),
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
        # `shutdown` only schedules its work on the event loop.
        await asyncio.sleep(0)
