"""The development entry point: `poetry -P server run python -m dev.server`.

Environment: DATABASE_URL, API_HOST, API_PORT, PREVIEW_PORT and LAN_HOST.
"""

import argparse
import asyncio
import signal
import sys
from contextlib import AsyncExitStack
from dataclasses import replace

import asyncpg
import uvicorn
from pydantic_settings import BaseSettings
from sqlalchemy.ext.asyncio import async_sessionmaker
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.databases import create_temporary_database, get_dev_database_url, prepare_database
from dev.demo_data import add_demo_data
from dev.logins import OWNER_EMAIL, SIGN_IN_CODE, STAFF_EMAIL
from pergola.auth.policy import ADDRESS_SEND_LIMIT, CLIENT_SEND_LIMIT, SignInPolicy
from pergola.config import Settings
from pergola.database import create_engine
from pergola.mail import Email
from pergola.main import build_app

# Constant, so that a restart signs nobody out.
SECRET_KEY = "pergola-development-key-0123456789"
# Browser tests sign in hundreds of times from one client address.
MAX_SEND_COUNT = 100_000

SIGN_IN_POLICY = SignInPolicy(
    generate_email_code=lambda: SIGN_IN_CODE,
    address_send_limit=replace(ADDRESS_SEND_LIMIT, max_count=MAX_SEND_COUNT),
    client_send_limit=replace(CLIENT_SEND_LIMIT, max_count=MAX_SEND_COUNT),
)


class NetworkSettings(BaseSettings):
    # All interfaces, so that a phone on the same network can connect.
    api_host: str = "0.0.0.0"
    api_port: int = 8000
    preview_port: int = 8081
    lan_host: str = "localhost"

    @property
    def preview_addresses(self) -> list[str]:
        return [f"{host}:{self.preview_port}" for host in ("localhost", "127.0.0.1", self.lan_host)]


class PrintingMailer:
    async def send_email(self, email: Email) -> None:
        print(f"\nEmail to {email.recipient}: {email.subject}\n{email.text}\n", flush=True)


def allow_preview_origins(app: ASGIApp, network: NetworkSettings) -> ASGIApp:
    return CORSMiddleware(
        app,
        allow_origins=[f"http://{address}" for address in network.preview_addresses],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition"],
    )


def build_settings(database_url: str, network: NetworkSettings) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SECRET_KEY,
        public_url=f"http://{network.lan_host}:{network.api_port}",
        mail_from="Pergola <no-reply@example.com>",
        allowed_redirect_uris=[
            "com.pergola.app://auth",
            *(f"http://{address}/auth.html" for address in network.preview_addresses),
            *(f"exp://{address}/--/auth" for address in network.preview_addresses),
        ],
    )


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use a new database on the server of DATABASE_URL, and drop it at exit",
    )
    parser.add_argument("--demo-data", action=argparse.BooleanOptionalAction, default=True)
    return parser.parse_args()


async def open_database(exit_stack: AsyncExitStack, *, is_temporary: bool) -> str:
    if is_temporary:
        return await exit_stack.enter_async_context(create_temporary_database("pergola_temporary"))
    database_url = get_dev_database_url()
    await prepare_database(database_url)
    return database_url


async def save_demo_data(settings: Settings) -> None:
    engine = create_engine(settings)
    try:
        async with async_sessionmaker(engine, expire_on_commit=False).begin() as session:
            await add_demo_data(session)
    finally:
        await engine.dispose()


def serve_app(settings: Settings, network: NetworkSettings) -> None:
    app = build_app(settings, mailer=PrintingMailer(), sign_in_policy=SIGN_IN_POLICY)
    print(f"API: {settings.public_url}\nSign-in code for any address: {SIGN_IN_CODE}", flush=True)
    uvicorn.run(
        allow_preview_origins(app, network),
        host=network.api_host,
        port=network.api_port,
        log_level="warning",
    )


def main() -> None:
    arguments = parse_arguments()
    network = NetworkSettings()
    # uvicorn raises the signal again after its shutdown, and the default would skip `finally`.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    exit_stack = AsyncExitStack()
    with asyncio.Runner() as runner:
        try:
            database_url = runner.run(open_database(exit_stack, is_temporary=arguments.temporary))
        except (OSError, asyncpg.PostgresError) as error:
            sys.exit(
                f"Cannot use PostgreSQL ({error}). Start it, or set "
                "DATABASE_URL=postgresql://user:password@host/pergola_dev"
            )
        try:
            settings = build_settings(database_url, network)
            if arguments.demo_data:
                runner.run(save_demo_data(settings))
                print(f"Test logins: {OWNER_EMAIL} (owner), {STAFF_EMAIL} (staff)")
            serve_app(settings, network)
        finally:
            runner.run(exit_stack.aclose())


if __name__ == "__main__":
    main()
