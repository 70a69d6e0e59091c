import pytest

from tests.support.query_counts import record_statements
from tests.support.waybills import create_signed_job


async def count_queries(client, path):
    with record_statements(client.app) as statements:
        (await client.get(path)).raise_for_status()
    return len(statements)


@pytest.mark.parametrize("path", ["/board", "/jobs", "/permits", "/assets"])
async def test_query_count_is_independent_of_row_count(company, path):
    await create_signed_job(company, oversize=True)
    first_query_count = await count_queries(company.office, path)

    await create_signed_job(company, oversize=True, count=5)

    assert await count_queries(company.office, path) == first_query_count
