import httpx2
import pytest

from dev.server import NetworkSettings
from dev.stand_in.app import create_stand_in
from dev.stand_in.sample_data import ORG_ID
from dev.stand_in.sign_in import TOKEN


@pytest.fixture
def stand_in(clock):
    return create_stand_in(NetworkSettings())


@pytest.fixture
async def client(stand_in):
    async with httpx2.AsyncClient(
        transport=httpx2.ASGITransport(stand_in),
        base_url="http://stand-in",
        headers={"Authorization": f"Bearer {TOKEN}", "X-Org-Id": str(ORG_ID)},
    ) as client:
        yield client
