import asyncio

from alembic import context
from sqlalchemy import Connection

from pergola.config import DatabaseSettings
from pergola.database import create_engine
from pergola.models import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    # A program that runs Alembic in its own process passes the settings as an attribute.
    engine = create_engine(context.config.attributes.get("settings") or DatabaseSettings())
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(migrate_database())
