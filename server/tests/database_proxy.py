import asyncio
from contextlib import asynccontextmanager, suppress
from urllib.parse import urlsplit

from tests.smtp_inbox import LOOPBACK, find_free_port

DEFAULT_POSTGRESQL_PORT = 5432
CHUNK_BYTES = 65536


class DatabaseProxy:
    """Forwards `url` to the test database, so that a test can break only its own connections."""

    def __init__(self, database_url):
        self.target = urlsplit(database_url)
        self.port = find_free_port()
        credentials, separator, _ = self.target.netloc.rpartition("@")
        netloc = f"{credentials}{separator}{LOOPBACK}:{self.port}"
        self.url = self.target._replace(netloc=netloc).geturl()
        self.server = None
        self.writers = set()
        self.muted_writers = set()

    async def start_server(self):
        self.server = await asyncio.start_server(self.handle_connection, LOOPBACK, self.port)

    def stop_server(self):
        """Close every connection and refuse new ones, as a stopped PostgreSQL does."""
        self.server.close()
        for writer in self.writers:
            writer.close()

    def mute_connections(self):
        """Discard the data of the current connections without closing them."""
        self.muted_writers |= self.writers

    async def handle_connection(self, client_reader, client_writer):
        database_reader, database_writer = await asyncio.open_connection(
            self.target.hostname, self.target.port or DEFAULT_POSTGRESQL_PORT
        )
        self.writers |= {client_writer, database_writer}
        await asyncio.gather(
            self.forward_data(client_reader, database_writer),
            self.forward_data(database_reader, client_writer),
        )

    async def forward_data(self, reader, writer):
        with suppress(ConnectionError):
            while data := await reader.read(CHUNK_BYTES):
                if writer not in self.muted_writers:
                    writer.write(data)
        writer.close()


@asynccontextmanager
async def run_database_proxy(database_url):
    proxy = DatabaseProxy(database_url)
    await proxy.start_server()
    try:
        yield proxy
    finally:
        proxy.stop_server()
