from datetime import timedelta

import pytest

from tests.support.jobs import assign_job, create_assigned_job, post_job_action
from tests.support.mail import list_outbox_mail
from winchline.background.unseen_assignments import enqueue_unseen_assignment_mail


async def run_task_after(app, *, minutes):
    app.state.clock.advance(timedelta(minutes=minutes))
    async with app.state.session_factory.begin() as session:
        await enqueue_unseen_assignment_mail(session, now=app.state.clock.now())


async def list_recipients(app):
    return [mail.recipient for mail in await list_outbox_mail(app)]


@pytest.mark.parametrize(("minutes", "expected_count"), [(9, 0), (10, 1)])
async def test_assignment_is_emailed_after_10_minutes(app, company, minutes, expected_count):
    await create_assigned_job(company)

    await run_task_after(app, minutes=minutes)

    assert await list_recipients(app) == [company.driver.email] * expected_count


async def test_assignment_is_emailed_once(app, company):
    await create_assigned_job(company)
    await run_task_after(app, minutes=10)

    await run_task_after(app, minutes=10)

    assert await list_recipients(app) == [company.driver.email]


async def test_rig_move_is_one_email(app, company):
    await create_assigned_job(company, count=3)

    await run_task_after(app, minutes=10)

    assert [mail.subject for mail in await list_outbox_mail(app)] == ["3 jobs are waiting for you"]


async def test_email_gives_the_time_in_the_zone_of_the_company(app, company):
    await create_assigned_job(company, scheduledAt="2027-01-15T15:00:00Z")

    await run_task_after(app, minutes=10)

    [mail] = await list_outbox_mail(app)
    assert "When: Fri, Jan 15, 09:00 AM CST" in mail.body


@pytest.mark.parametrize(("role", "action"), [("driver", "view"), ("office", "cancel")])
async def test_viewed_or_cancelled_job_is_not_emailed(app, company, role, action):
    await post_job_action(getattr(company, role), await create_assigned_job(company), action)

    await run_task_after(app, minutes=10)

    assert await list_recipients(app) == []


async def test_reassigned_job_is_emailed_to_its_new_driver(app, company):
    job = await create_assigned_job(company)
    await run_task_after(app, minutes=10)
    second_driver = await company.add_user("driver")
    await assign_job(company.office, job, second_driver)

    await run_task_after(app, minutes=10)

    assert await list_recipients(app) == [company.driver.email, second_driver.email]
