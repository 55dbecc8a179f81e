import pytest


@pytest.fixture
def accounts(live_server):
    """Points `owner`, `hotel` and `unit` at the live server: ASGITransport cannot stream."""
    return live_server.accounts
