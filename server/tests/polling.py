import asyncio

from sqlalchemy import text

POLL_INTERVAL_SECONDS = 0.05
# Turns a hang into a failure. No test asserts on elapsed time.
WAIT_TIMEOUT_SECONDS = 60


async def wait_until(is_satisfied):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not await is_satisfied():  # noqa: ASYNC110  (the state is in another process)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_until_blocked(app, transaction_count=1):
    """Wait until `transaction_count` transactions in the app's database are waiting for a lock."""
    statement = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )

    async def is_blocked():
        async with app.state.session_factory() as session:
            return await session.scalar(statement) >= transaction_count

    await wait_until(is_blocked)
