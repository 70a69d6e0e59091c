import pytest

from tests.support.jobs import create_accepted_job


@pytest.fixture
async def job(company):
    return await create_accepted_job(company)
