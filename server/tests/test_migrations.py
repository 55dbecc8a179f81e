import asyncio

from alembic import command
from sqlalchemy import text

from dev.databases import create_alembic_config


async def test_migrating_an_empty_database_creates_the_daily_stats_view(session):
    assert await session.scalar(text("SELECT to_regclass('daily_stats')::text")) == "daily_stats"


async def test_migrations_match_the_models(database_url):
    config = create_alembic_config(database_url)

    # `check` raises when autogeneration would produce any operation.
    assert await asyncio.to_thread(command.check, config) is None
