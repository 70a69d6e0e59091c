import pytest

from tests.support.jobs import create_job, get_attention_reasons
from tests.support.permits import (
    create_permit,
    enable_blankets,
    get_job_reference,
    patch_permit,
)
from tests.support.responses import get_error


def get_kind_and_status(permit):
    return "blanket" if permit["blanket"] else "single_trip", permit["status"]


async def test_new_permits_are_blanket_only_where_the_toggle_is_on(company):
    await company.admin.patch("/company", json={"blanketTX": True})

    job = await create_job(company.office, loadWidthFt=10, routeStates=["TX", "NM", "other"])

    assert [get_kind_and_status(permit) for permit in job["permits"]] == [
        ("blanket", "issued"),
        ("single_trip", "pending"),
        ("single_trip", "pending"),
    ]


class TestLoadWiderThanTheTexasBlanket:
    @pytest.fixture
    async def job(self, company):
        await enable_blankets(company.admin)
        return await create_job(company.office, loadWidthFt=13, routeStates=["TX", "NM"])

    async def test_only_texas_is_flagged(self, job):
        assert job["attentionStates"] == {"blanket_limit_exceeded": ["TX"]}

    async def test_permit_names_the_limit_and_the_excess(self, job):
        expected = [{"dimension": "width", "value": 13, "limit": 12, "excess": 1}]

        assert job["permits"][0]["exceededLimits"] == expected

    async def test_ordering_a_single_trip_permit_makes_it_pending(self, company, job):
        response = await patch_permit(company.office, job["permits"][0], blanket=False)

        assert get_kind_and_status(response.json()) == ("single_trip", "pending")

    async def test_ordering_a_single_trip_permit_clears_the_flag(self, company, job):
        await patch_permit(company.office, job["permits"][0], blanket=False)

        assert await get_attention_reasons(company.office, job) == []

    async def test_raising_the_limit_clears_the_flag(self, company, job):
        await enable_blankets(company.admin, maxWidthFt=13)

        assert await get_attention_reasons(company.office, job) == []


@pytest.mark.parametrize(
    ("scheduled_at", "expected"),
    [("2027-01-31T23:59:00-06:00", "covered"), ("2027-02-01T00:00:00-06:00", "expired")],
)
async def test_blanket_expires_at_midnight_in_the_companys_zone(company, scheduled_at, expected):
    await enable_blankets(company.admin, expiresOn="2027-01-31")

    permit = await create_permit(company, scheduledAt=scheduled_at)

    assert permit["coverage"] == expected


async def test_turning_the_toggle_off_flags_jobs_that_rely_on_it(company):
    await enable_blankets(company.admin)
    job = get_job_reference(await create_permit(company))

    await company.admin.patch("/company", json={"blanketTX": False})

    assert await get_attention_reasons(company.office, job) == ["blanket_limit_exceeded"]


async def test_using_the_blanket_issues_a_pending_permit(company):
    permit = await create_permit(company)
    await enable_blankets(company.admin)

    response = await patch_permit(company.office, permit, blanket=True)

    assert get_kind_and_status(response.json()) == ("blanket", "issued")


async def test_blanket_cannot_be_used_with_the_toggle_off(company):
    response = await patch_permit(company.office, await create_permit(company), blanket=True)

    assert get_error(response) == (409, "blanket_unavailable")


@pytest.mark.parametrize("limits", [{"maxWidthFt": 9.5}, {"expiresOn": "2027-01-13"}])
async def test_blanket_cannot_be_used_for_a_load_it_does_not_cover(company, limits):
    permit = await create_permit(company)
    await enable_blankets(company.admin, **limits)

    response = await patch_permit(company.office, permit, blanket=True)

    assert get_error(response) == (409, "blanket_unavailable")


async def test_blanket_cannot_be_used_for_a_blocked_permit(company):
    permit = await create_permit(company)
    await enable_blankets(company.admin)
    await patch_permit(company.office, permit, status="blocked")

    response = await patch_permit(company.office, permit, blanket=True)

    assert get_error(response) == (409, "blanket_unavailable")


async def test_unblocked_blanket_permit_starts_over_as_single_trip(company):
    await enable_blankets(company.admin)
    permit = await create_permit(company)
    await patch_permit(company.office, permit, status="blocked")

    response = await patch_permit(company.office, permit, status="pending")

    assert get_kind_and_status(response.json()) == ("single_trip", "pending")


async def test_blanket_permit_has_no_printed_dimensions_of_its_own(company):
    await enable_blankets(company.admin)

    response = await patch_permit(company.office, await create_permit(company), maxWidthFt=16)

    assert get_error(response) == (409, "invalid_permit_transition")
