"""What happens to a driver's work when they stop being an active driver."""

import asyncio

import pytest
from sqlalchemy import select

from tests.support.accounts import update_user
from tests.support.assets import create_preset, create_truck
from tests.support.jobs import (
    assign_job,
    create_accepted_job,
    create_assigned_job,
    create_job,
    get_job,
)
from tests.support.notifications import list_notifications
from winchline.assets.models import Preset
from winchline.notifications.models import Notification
from winchline.tracking.models import DriverPosition


async def deactivate_driver(company):
    (await update_user(company.admin, company.driver, status="inactive")).raise_for_status()


async def change_driver_role(company):
    (await update_user(company.admin, company.driver, role="office")).raise_for_status()


async def delete_driver_account(company):
    (await company.driver.delete("/me")).raise_for_status()


each_removal = pytest.mark.parametrize(
    "remove_driver", [deactivate_driver, change_driver_role, delete_driver_account]
)


@each_removal
async def test_assigned_job_returns_to_open(company, remove_driver):
    job = await create_assigned_job(company)

    await remove_driver(company)

    assert (await get_job(company.office, job))["status"] == "open"


@each_removal
async def test_job_in_progress_is_flagged(company, remove_driver):
    job = await create_accepted_job(company)

    await remove_driver(company)

    assert (await get_job(company.office, job))["attentionReasons"] == ["driver_inactive"]


@each_removal
async def test_position_is_erased(company, remove_driver, session_factory):
    await create_accepted_job(company)
    (await company.driver.put("/me/position", json={"lat": 32, "lng": -102})).raise_for_status()

    await remove_driver(company)

    async with session_factory() as session:
        assert await session.scalar(select(DriverPosition)) is None


@each_removal
async def test_no_position_survives_updates_in_parallel(company, remove_driver, session_factory):
    await create_accepted_job(company)

    async def put_positions():
        for _ in range(30):
            await company.driver.put("/me/position", json={"lat": 32, "lng": -102})

    await asyncio.gather(remove_driver(company), *(put_positions() for _ in range(4)))

    async with session_factory() as session:
        assert await session.scalar(select(DriverPosition)) is None


async def test_reactivated_driver_finds_out_which_job_they_lost(company):
    await create_assigned_job(company)
    await deactivate_driver(company)

    await update_user(company.admin, company.driver, status="active")

    assert (await list_notifications(company.driver))[0]["title"] == "#1001 is no longer your job"


@pytest.mark.parametrize("model", [Notification, Preset])
async def test_deleted_driver_leaves_no_private_records(company, session_factory, model):
    await create_assigned_job(company)
    await create_preset(company.driver, await create_truck(company.office))

    await delete_driver_account(company)

    async with session_factory() as session:
        assert await session.scalar(select(model)) is None


async def test_job_of_another_driver_stays_assigned(company):
    job = await create_assigned_job(company, driver=await company.add_user("driver"))

    await deactivate_driver(company)

    assert (await get_job(company.office, job))["status"] == "assigned"


async def test_job_assigned_during_the_deactivation_ends_up_open(company):
    job = await create_job(company.office)

    await asyncio.gather(
        assign_job(company.office, job, company.driver), deactivate_driver(company)
    )

    assert (await get_job(company.office, job))["status"] == "open"


async def test_reactivation_tells_the_office_that_the_flagged_job_changed(company, open_socket):
    job = await create_accepted_job(company)
    await deactivate_driver(company)
    socket = await open_socket(company.office)
    await socket.collect_events()

    await update_user(company.admin, company.driver, status="active")

    assert await socket.collect_events("job") == [{"type": "job", "id": job["id"]}]
