import httpx2
import pytest
from sqlalchemy import text

from pergola import database
from pergola.database import SessionDependency
from pergola.middleware import MAX_BODY_BYTES
from tests.apps import run_app
from tests.factories import read_json


@pytest.fixture
async def app(settings, proxy, monkeypatch):
    monkeypatch.setattr(database, "POOL_TIMEOUT_SECONDS", 1)
    proxied_settings = settings.model_copy(
        update={"database_url": proxy.url, "database_pool_size": 1}
    )
    async with run_app(proxied_settings) as app:
        yield app


@pytest.fixture
def client(app):
    transport = httpx2.ASGITransport(app, raise_app_exceptions=False)
    return httpx2.AsyncClient(transport=transport, base_url="http://testserver")


async def test_unreachable_database_is_a_503(client, proxy):
    proxy.stop_server()

    assert read_json(await client.get("/health"), 503)["code"] == "database_unavailable"


async def test_requests_succeed_again_after_a_database_restart(client, proxy):
    await client.get("/health")
    proxy.stop_server()
    await proxy.start_server()

    assert (await client.get("/health")).status_code == 200


async def test_connection_lost_during_a_transaction_is_a_503(app, client, proxy):
    @app.get("/interrupted")
    async def interrupt_transaction(session: SessionDependency):
        await session.execute(text("SELECT 1"))
        proxy.stop_server()

    assert read_json(await client.get("/interrupted"), 503)["code"] == "database_unavailable"


async def test_exhausted_pool_is_a_503(client, session):
    await session.execute(text("SELECT 1"))

    assert read_json(await client.get("/health"), 503)["code"] == "database_unavailable"


async def test_failed_statement_is_a_500(app, client):
    @app.get("/broken")
    async def divide_by_zero(session: SessionDependency):
        await session.execute(text("SELECT 1 / 0"))

    assert read_json(await client.get("/broken"), 500)["code"] == "internal_error"


async def test_oversized_body_is_a_413(client):
    response = await client.post("/auth/refresh", content=b" " * (MAX_BODY_BYTES + 1))

    assert read_json(response, 413)["code"] == "body_too_large"


async def test_oversized_body_without_a_content_length_is_a_413(client):
    async def generate_chunks():
        for _ in range(2):
            yield b" " * MAX_BODY_BYTES

    response = await client.post("/auth/refresh", content=generate_chunks())

    assert read_json(response, 413)["code"] == "body_too_large"


async def test_upload_route_accepts_more_than_the_default_limit(client):
    response = await client.post("/imports", files={"file": b" " * 2 * MAX_BODY_BYTES})

    assert read_json(response, 401)["code"] == "token_missing"


async def test_responses_are_not_cacheable(client):
    assert (await client.get("/health")).headers["Cache-Control"] == "no-store"
