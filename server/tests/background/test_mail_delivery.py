import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import confirm_reset
from tests.support.mail import extract_reset_code, get_mail_text
from winchline.background.celery_app import create_celery_app
from winchline.background.mail_delivery import get_retry_delay, send_due_mail
from winchline.background.smtp import SmtpMailSender
from winchline.core.mail import MailMessage, enqueue_mail

LIFETIME = timedelta(hours=1)


@pytest.fixture
def deliver_mail(session_factory, smtp_settings, clock):
    return lambda: send_due_mail(session_factory, SmtpMailSender(smtp_settings), now=clock.now())


async def add_mail(app, recipient="dale@example.com", subject="Subject", body="Body"):
    message = MailMessage(recipient, subject, body)
    async with app.state.session_factory.begin() as session:
        enqueue_mail(session, message, now=app.state.clock.now(), lifetime=LIFETIME)


async def test_scheduled_tasks_deliver_a_reset_code_that_works(
    client, driver_client, smtp_settings, clock, inbox
):
    await client.post("/auth/password-reset", json={"email": driver_client.email})
    celery_app = create_celery_app(smtp_settings, clock=clock)

    for entry in celery_app.conf.beat_schedule.values():
        await asyncio.to_thread(celery_app.tasks[entry["task"]])

    [message] = inbox.messages
    code = extract_reset_code(get_mail_text(message))
    assert (await confirm_reset(client, message["To"], code)).status_code == 200


async def test_parallel_workers_send_each_message_once(app, deliver_mail, inbox):
    subjects = ["first", "second", "third"]
    for subject in subjects:
        await add_mail(app, subject=subject)

    await asyncio.gather(deliver_mail(), deliver_mail())

    assert sorted(message["Subject"] for message in inbox.messages) == subjects


@pytest.mark.parametrize(("delay", "expected_count"), [(timedelta(), 0), (get_retry_delay(1), 1)])
async def test_refused_message_is_retried_after_a_delay(
    app, deliver_mail, inbox, clock, delay, expected_count
):
    await add_mail(app, recipient="dale@example.com")
    inbox.refused_recipients.add("dale@example.com")
    await deliver_mail()
    inbox.refused_recipients.clear()
    clock.advance(delay)

    await deliver_mail()

    assert len(inbox.messages) == expected_count


async def test_undeliverable_message_does_not_hold_back_the_next(app, deliver_mail, inbox, clock):
    inbox.refused_recipients.add("full@example.com")
    await add_mail(app, recipient="full@example.com")
    clock.advance(timedelta(seconds=1))
    await add_mail(app, recipient="dale@example.com")

    await deliver_mail()

    assert [message["To"] for message in inbox.messages] == ["dale@example.com"]


async def test_expired_message_is_not_sent(app, deliver_mail, inbox, clock):
    await add_mail(app)
    clock.advance(LIFETIME)

    await deliver_mail()

    assert inbox.messages == []


async def test_markup_and_accents_arrive_as_plain_text(app, deliver_mail, inbox):
    text = "<b>Peña & Sons</b> {{ 7 * 7 }} 13′ 6″"
    await add_mail(app, subject=text, body=text)

    await deliver_mail()

    [message] = inbox.messages
    assert (message["Subject"], get_mail_text(message)) == (text, text)


async def test_line_break_in_a_subject_adds_no_header(app, deliver_mail, inbox):
    await add_mail(app, subject="Hello\r\nReply-To: eve@example.com")

    await deliver_mail()

    [message] = inbox.messages
    assert message["Reply-To"] is None
