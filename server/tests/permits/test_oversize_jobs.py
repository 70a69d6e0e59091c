import pytest

from tests.support.assets import create_truck
from tests.support.jobs import (
    accept_job,
    create_accepted_job,
    create_assigned_job,
    create_job,
    get_attention_reasons,
    get_job,
    list_timeline_actions,
    patch_job,
)
from tests.support.notifications import list_notifications
from tests.support.permits import advance_permit, enable_blankets, patch_permit
from tests.support.responses import get_error
from tests.support.waybills import create_signed_job


async def accept_at_width(company, job, width_ft, **overrides):
    truck = await create_truck(company.office)
    return await accept_job(company.driver, job, truck, measuredWidthFt=width_ft, **overrides)


def list_permit_statuses(job):
    return [(permit["state"], permit["status"]) for permit in job["permits"]]


async def test_load_at_the_legal_limits_gets_no_permit(office_client):
    job = await create_job(office_client, loadWidthFt=8.5, loadWeightLb=80_000)

    assert (job["oversize"], job["permits"]) == (False, [])


@pytest.mark.parametrize("cause", [{"oversize": True}, {"loadHeightFt": 14.1}])
async def test_oversize_job_gets_one_permit_per_route_state(office_client, cause):
    job = await create_job(office_client, routeStates=["NM", "TX", "NM"], **cause)

    assert list_permit_statuses(job) == [("TX", "pending"), ("NM", "pending")]


async def test_new_route_state_adds_a_permit_and_keeps_the_first(office_client):
    job = await create_job(office_client, loadWidthFt=10)
    await advance_permit(office_client, job["permits"][0], "submitted")

    response = await patch_job(office_client, job, routeStates=["TX", "other"])

    assert list_permit_statuses(response.json()) == [("TX", "submitted"), ("other", "pending")]


async def test_corrected_load_size_makes_the_job_legal_again(office_client):
    job = await create_job(office_client, loadWidthFt=18)

    response = await patch_job(office_client, job, loadWidthFt=8)

    assert response.json()["oversize"] is False


async def test_oversize_measurement_is_refused_without_acknowledgement(company):
    job = await create_assigned_job(company)

    response = await accept_at_width(company, job, 10)

    assert get_error(response) == (409, "oversize_not_acknowledged")
    assert await get_job(company.office, job) == job


class TestAcknowledgedOversizeAccept:
    @pytest.fixture(autouse=True)
    async def job(self, company):
        job = await create_assigned_job(company)
        return (await accept_at_width(company, job, 10, oversizeAcknowledged=True)).json()

    async def test_job_needs_attention(self, company, job):
        assert await get_attention_reasons(company.office, job) == ["oversize_without_permit"]

    async def test_permit_is_created(self, job):
        assert list_permit_statuses(job) == [("TX", "pending")]

    async def test_acknowledgement_is_on_the_timeline(self, job):
        assert "oversize_acknowledged" in list_timeline_actions(job)

    async def test_office_is_notified(self, company):
        [notification] = await list_notifications(company.office)

        assert notification["title"] == "#1001 is rolling oversize"


@pytest.mark.parametrize(("status", "expected"), [("approved", 409), ("issued", 200)])
async def test_only_an_issued_permit_replaces_the_acknowledgement(company, status, expected):
    job = await create_assigned_job(company, loadWidthFt=10)
    await advance_permit(company.office, job["permits"][0], status)

    response = await accept_at_width(company, job, 10)

    assert response.status_code == expected


async def test_measurement_past_the_printed_width_needs_acknowledgement(company):
    job = await create_assigned_job(company, loadWidthFt=10)
    permit = await advance_permit(company.office, job["permits"][0], "issued")
    await patch_permit(company.office, permit, maxWidthFt=10)

    response = await accept_at_width(company, job, 10.5)

    assert get_error(response) == (409, "oversize_not_acknowledged")


@pytest.mark.parametrize(("width_ft", "expected"), [(12, 200), (12.1, 409)])
async def test_blanket_replaces_the_acknowledgement_within_its_limits(company, width_ft, expected):
    await enable_blankets(company.admin)

    response = await accept_at_width(company, await create_assigned_job(company), width_ft)

    assert response.status_code == expected


async def test_attention_names_only_the_uncovered_state(company):
    job = await create_accepted_job(company, loadWidthFt=10, routeStates=["TX", "NM"])

    await advance_permit(company.office, job["permits"][0], "issued")

    job = await get_job(company.office, job)
    assert job["attentionStates"] == {"oversize_without_permit": ["NM"]}


async def test_issuing_the_permit_takes_the_job_out_of_needs_attention(company):
    job = await create_accepted_job(company, loadWidthFt=10)

    await advance_permit(company.office, job["permits"][0], "issued")

    assert await get_attention_reasons(company.office, job) == []


async def test_delivered_load_no_longer_needs_attention(company):
    job = await create_signed_job(company, loadWidthFt=10)

    assert await get_attention_reasons(company.office, job) == []
