import pytest

from tests.reliability.records import create_tenant


@pytest.fixture
def accounts(live_server):
    """Points `owner`, `hotel` and `unit` at the two-worker server, which has the real clock."""
    return live_server.accounts


@pytest.fixture(scope="module")
async def unchanging_tenant(live_server):
    """An owner and records for the tests that read, or whose writes are refused."""
    return await create_tenant(live_server.accounts)


@pytest.fixture
async def tenant(accounts, unchanging_tenant, operation):
    """An owner and records on which the test's `operation` parameter can succeed."""
    is_read_only = operation.startswith(("GET ", "POST /auth/"))
    return unchanging_tenant if is_read_only else await create_tenant(accounts)
