import pytest

from tests.support.assets import create_truck
from tests.support.jobs import create_assigned_job


@pytest.fixture
async def truck(office_client):
    return await create_truck(office_client, unitNumber="W-410")


@pytest.fixture
async def assigned_job(company):
    return await create_assigned_job(company)
