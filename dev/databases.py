"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import asyncio
import os
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from urllib.parse import urlsplit

import asyncpg
from alembic import command
from alembic.config import Config

from pergola.config import DatabaseSettings

DEFAULT_DATABASE_URL = "postgresql://localhost/pergola_dev"
PYPROJECT_PATH = Path(__file__).parent.parent / "server" / "pyproject.toml"


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def replace_database_name(database_url: str, database_name: str) -> str:
    return urlsplit(database_url)._replace(path=f"/{database_name}").geturl()


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.lstrip("/")


def create_alembic_config(database_url: str) -> Config:
    settings = DatabaseSettings(database_url=database_url)
    return Config(toml_file=PYPROJECT_PATH, attributes={"settings": settings})


async def execute_on_server(database_url: str, statement: str) -> None:
    """Run `statement` in the maintenance database of the server that `database_url` names."""
    connection = await asyncpg.connect(replace_database_name(database_url, "postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it to the latest revision."""
    try:
        connection = await asyncpg.connect(database_url)
        await connection.close()
    except asyncpg.InvalidCatalogNameError:
        database_name = get_database_name(database_url)
        await execute_on_server(database_url, f'CREATE DATABASE "{database_name}"')
    # Alembic's environment starts its own event loop, so it needs its own thread.
    await asyncio.to_thread(command.upgrade, create_alembic_config(database_url), "head")


@asynccontextmanager
async def create_temporary_database(prefix: str) -> AsyncIterator[str]:
    """Yield the URL of a new, migrated database on the development server, then drop it."""
    database_name = f"{prefix}_{secrets.token_hex(4)}"
    database_url = replace_database_name(get_dev_database_url(), database_name)
    try:
        await prepare_database(database_url)
        yield database_url
    finally:
        await execute_on_server(
            database_url, f'DROP DATABASE IF EXISTS "{database_name}" WITH (FORCE)'
        )
