"""The Board: a job in every status and for every attention reason, and every permit status."""

from dev.sample_company import catalog
from dev.sample_company.catalog import (
    CARRASCO,
    LOVING_RIG_MOVE,
    MIDLAND_TO_EDDY,
    MIDLAND_TO_MARTIN,
    MONAHANS_TO_REEVES,
    MUNOZ,
    ODESSA_TO_RIG,
    RAINEY,
    SUTTON,
    VEGA,
    WHITAKER,
)
from dev.sample_company.context import SampleContext
from dev.sample_company.job_steps import book_job, deliver_job, order_permit, start_job
from winchline.accounts.models import UserStatus
from winchline.dispatch.review import approve_job, cancel_job, return_job_for_correction
from winchline.jobs.rules import PermitStatus, RouteState
from winchline.user_management.schemas import UserUpdate
from winchline.user_management.service import update_user


async def add_delivered_jobs(context: SampleContext) -> None:
    session, dispatcher, get_time = context.session, context.dispatcher, context.get_relative_time

    for hours, crew, load in ((-50, SUTTON, catalog.CASING), (-30, VEGA, catalog.RIG_MATS)):
        job = await book_job(context, load, MIDLAND_TO_MARTIN, get_time(hours=hours), crew)
        await deliver_job(context, job, crew, photo_count=2)
        await approve_job(session, dispatcher, job, now=get_time(hours=hours + 4.4))

    job = await book_job(context, catalog.CASING, MONAHANS_TO_REEVES, get_time(hours=-22), VEGA)
    await cancel_job(session, dispatcher, job, now=get_time(hours=-24.7))

    job = await book_job(
        context, catalog.BOP_STACK, MONAHANS_TO_REEVES, get_time(hours=-8), WHITAKER
    )
    await deliver_job(context, job, WHITAKER, photo_count=1)
    reason = "The customer copy is missing. Please photograph both pages."
    await return_job_for_correction(session, dispatcher, job, reason, now=get_time(hours=-3.6))

    job = await book_job(context, catalog.CATWALK, LOVING_RIG_MOVE, get_time(hours=-7), CARRASCO)
    await deliver_job(context, job, CARRASCO, photo_count=2)

    job = await book_job(context, catalog.DOGHOUSE, LOVING_RIG_MOVE, get_time(hours=-5), VEGA)
    await deliver_job(context, job, VEGA, photo_count=3)


async def add_jobs_in_progress(context: SampleContext) -> None:
    get_time = context.get_relative_time

    job = await book_job(context, catalog.RIG_MATS, MONAHANS_TO_REEVES, get_time(hours=-1), RAINEY)
    await start_job(context, job, RAINEY)
    driver_id = context.members[RAINEY.driver_name].id
    deactivation = UserUpdate(status=UserStatus.INACTIVE)
    await update_user(context.session, context.dispatcher, driver_id, deactivation, now=context.now)

    job = await book_job(context, catalog.MUD_PUMP, ODESSA_TO_RIG, get_time(hours=-2), CARRASCO)
    await order_permit(context, job, RouteState.TX, PermitStatus.PENDING)
    await start_job(context, job, CARRASCO)

    job = await book_job(
        context, catalog.GENERATOR_HOUSE, LOVING_RIG_MOVE, get_time(hours=-1), VEGA
    )
    await order_permit(context, job, RouteState.TX, PermitStatus.ISSUED)
    await start_job(context, job, VEGA)

    job = await book_job(context, catalog.FRAC_TANK, MIDLAND_TO_EDDY, get_time(hours=-2.5), SUTTON)
    await order_permit(context, job, RouteState.NM, PermitStatus.DELIVERED)
    await start_job(context, job, SUTTON)

    # Accepted with no signal, on a float that another driver already had.
    job = await book_job(context, catalog.CASING, MIDLAND_TO_MARTIN, get_time(hours=-0.5), MUNOZ)
    await start_job(context, job, MUNOZ._replace(trailer=SUTTON.trailer), is_queued=True)


async def add_upcoming_jobs(context: SampleContext) -> None:
    get_time, get_local_time = context.get_relative_time, context.get_local_time

    job = await book_job(context, catalog.SHAKER_TANK, LOVING_RIG_MOVE, get_time(hours=4), VEGA)
    await order_permit(context, job, RouteState.TX, PermitStatus.APPROVED)

    await book_job(context, catalog.DRILL_PIPE, MIDLAND_TO_EDDY, get_time(hours=18))

    tomorrow = get_local_time(days=1, hour=7)
    job = await book_job(context, catalog.SUBSTRUCTURE, MIDLAND_TO_EDDY, tomorrow, WHITAKER)
    await order_permit(context, job, RouteState.NM, PermitStatus.BLOCKED, "Route survey needed")
    await order_permit(context, job, RouteState.TX, PermitStatus.SUBMITTED)

    await book_job(context, catalog.DRILL_PIPE, MIDLAND_TO_MARTIN, tomorrow, VEGA)

    # The blanket permit covers the frac tank, and not the 13 ft suction tank.
    in_two_days = get_local_time(days=2, hour=8)
    await book_job(
        context, catalog.FRAC_TANK, MONAHANS_TO_REEVES, in_two_days, SUTTON, is_seen=False
    )
    await book_job(context, catalog.SUCTION_TANK, ODESSA_TO_RIG, in_two_days, CARRASCO)

    await book_job(context, catalog.CASING, MIDLAND_TO_MARTIN, get_local_time(days=3, hour=6))
    await book_job(context, catalog.CATWALK, MONAHANS_TO_REEVES, get_local_time(days=3, hour=13))
    await book_job(context, catalog.BOP_STACK, ODESSA_TO_RIG, get_local_time(days=5, hour=7))
