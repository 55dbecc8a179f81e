import asyncio
from datetime import timedelta

from pergola.scheduler import Job, run_job, run_scheduler
from tests.polling import WAIT_TIMEOUT_SECONDS

INTERVAL = timedelta(days=1)


async def test_job_runs_at_start_up(job_context):
    contexts = asyncio.Queue()

    async with run_scheduler([Job(contexts.put, INTERVAL)], job_context):
        assert await asyncio.wait_for(contexts.get(), WAIT_TIMEOUT_SECONDS) is job_context


async def test_job_is_skipped_while_it_runs_elsewhere(job_context):
    run_count = 0

    async def start_second_run(context):
        nonlocal run_count
        run_count += 1
        await run_job(job, context)

    job = Job(start_second_run, INTERVAL)
    await run_job(job, job_context)

    assert run_count == 1


async def test_failed_job_is_logged_and_can_run_again(job_context, caplog):
    async def raise_error(_context):
        raise RuntimeError

    for _ in range(2):
        await run_job(Job(raise_error, INTERVAL), job_context)

    assert caplog.messages.count("job raise_error failed") == 2
