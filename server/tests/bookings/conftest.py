import pytest

from tests.factories import create_property, create_unit


@pytest.fixture
async def villa(owner):
    return await create_property(owner, name="Villa Azul")


@pytest.fixture
async def villa_unit(owner, villa):
    return await create_unit(owner, villa, name="Whole villa")


@pytest.fixture
async def single_unit(owner, hotel):
    return await create_unit(owner, hotel, name="Attic", max_guests=1)


@pytest.fixture
async def staff(accounts, owner, hotel):
    """An API client for a staff member who is assigned to `hotel` only."""
    return await accounts.create_staff(owner, [hotel])
