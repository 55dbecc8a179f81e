"""The production entry point under uvicorn, in its own processes and on the real clock."""

import asyncio
import os
import secrets
import signal
import sys
from contextlib import asynccontextmanager, suppress

from pergola.config import Settings
from tests.accounts import Accounts
from tests.apps import run_app
from tests.polling import WAIT_TIMEOUT_SECONDS, wait_until
from tests.smtp_inbox import LOOPBACK, SmtpInbox, find_free_port


class LiveServer:
    def __init__(self, *, database_url, inbox, log_path, worker_count):
        self.port = find_free_port()
        self.url = f"http://{LOOPBACK}:{self.port}"
        self.inbox = inbox
        self.log_path = log_path
        self.worker_count = worker_count
        self.process = None
        self.accounts = None
        self.environment = {
            "DATABASE_URL": database_url,
            "SECRET_KEY": secrets.token_hex(),
            "PUBLIC_URL": self.url,
            "MAIL_FROM": "Pergola <no-reply@example.com>",
            "SMTP_HOST": LOOPBACK,
            "SMTP_PORT": str(inbox.port),
            "SMTP_SECURITY": "none",
        }

    def read_log(self):
        return self.log_path.read_text()

    async def start_process(self):
        with self.log_path.open("w") as log_file:
            self.process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", "uvicorn", "pergola.main:create_app", "--factory"),
                *(f"--host={LOOPBACK}", f"--port={self.port}", f"--workers={self.worker_count}"),
                # The defaults of 5 s close connections and kill workers on a loaded machine.
                *("--timeout-keep-alive=120", "--timeout-worker-healthcheck=20"),
                env={**os.environ, **self.environment},
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )
        await wait_until(self.is_ready)

    async def is_ready(self):
        assert self.process.returncode is None, self.read_log()
        return self.read_log().count("Application startup complete") >= self.worker_count

    async def terminate_process(self):
        self.process.terminate()
        await asyncio.wait_for(self.process.wait(), WAIT_TIMEOUT_SECONDS)

    async def kill_process_group(self):
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        await self.process.wait()


@asynccontextmanager
async def run_live_server(database_url, log_directory, *, worker_count=2):
    """Yield a running `LiveServer`. Its `accounts` create clients that call it over HTTP."""
    with SmtpInbox() as inbox:
        server = LiveServer(
            database_url=database_url,
            inbox=inbox,
            log_path=log_directory / "server.log",
            worker_count=worker_count,
        )
        settings = Settings(**{name.lower(): value for name, value in server.environment.items()})
        # This in-process application only gives `Accounts` its database sessions.
        async with run_app(settings) as app:
            server.accounts = Accounts(app, server.url)
            try:
                await server.start_process()
                yield server
            finally:
                await server.kill_process_group()
