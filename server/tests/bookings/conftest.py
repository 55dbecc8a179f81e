import pytest

from tests.factories import create_unit


@pytest.fixture
async def villa_unit(owner, villa):
    return await create_unit(owner, villa, name="Whole villa")


@pytest.fixture
async def single_unit(owner, hotel):
    return await create_unit(owner, hotel, name="Attic", max_guests=1)
