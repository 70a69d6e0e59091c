"""The boundary cases that the app's copies of these rules also run."""

from dataclasses import asdict

from pydantic.alias_generators import to_snake
from sqlalchemy import update

from tests.support.fixtures import parametrize_shared_cases
from tests.support.permits import create_permit, get_permit
from winchline.jobs.models import Job
from winchline.jobs.oversize import LEGAL_LIMITS, Dimensions, find_exceeded_limits, is_oversize
from winchline.permits.models import Permit


def convert_keys(values, prefix=""):
    return {prefix + to_snake(key): value for key, value in (values or {}).items()}


async def create_case_permit(company, case):
    """A case with no blanket is in another state, which has none."""
    if blanket := case["blanket"]:
        body = {"blanketTX": blanket["isEnabled"], "blanketTXLimits": blanket}
        (await company.admin.patch("/company", json=body)).raise_for_status()
    permit = await create_permit(
        company,
        routeStates=["TX" if blanket else "other"],
        scheduledAt=f"{case['scheduledDate']}T18:00:00Z",
        **{f"load{key[0].upper()}{key[1:]}": value for key, value in case["load"].items()},
    )
    async with company.app.state.session_factory.begin() as session:
        if case["measured"]:
            await session.execute(update(Job).values(convert_keys(case["measured"], "measured_")))
        if case["permit"]:
            await session.execute(update(Permit).values(convert_keys(case["permit"])))
    return await get_permit(company.office, permit)


@parametrize_shared_cases("oversize.json")
def test_oversize(case):
    values = {name: Dimensions(**convert_keys(case[name])) for name in ("load", "measured")}

    exceeded_limits = find_exceeded_limits(**values, limits=LEGAL_LIMITS)

    assert case["expected"] == {
        "isOversize": is_oversize(is_flagged=case["isFlagged"], **values),
        "exceededLimits": [asdict(limit) for limit in exceeded_limits],
    }


@parametrize_shared_cases("permitCoverage.json")
async def test_permit_coverage(company, case):
    permit = await create_case_permit(company, case)

    assert {key: permit[key] for key in ("coverage", "exceededLimits")} == case["expected"]
