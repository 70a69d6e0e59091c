from dev.sample_company import load_sample_company
from dev.sample_company.organization import SAMPLE_LOGINS
from tests.support.accounts import build_bearer_headers, sign_in
from tests.support.jobs import list_jobs
from winchline.core.rules import MAX_PAGE_SIZE
from winchline.dispatch.attention import AttentionReason
from winchline.jobs.rules import JobStatus, PermitStatus


async def test_sample_login_sees_every_status_and_attention_reason(
    app, client, clock, media_storage
):
    async with app.state.session_factory.begin() as session:
        await load_sample_company(
            session,
            storage=media_storage,
            password_hasher=app.state.password_hasher,
            now=clock.now(),
        )
    account = next(account for account in SAMPLE_LOGINS["accounts"] if account["role"] == "office")
    response = await sign_in(client, account["email"], account["password"])
    client.headers.update(build_bearer_headers(response.json()))

    jobs = await list_jobs(client, limit=MAX_PAGE_SIZE)

    assert {job["status"] for job in jobs} == set(JobStatus)
    assert {reason for job in jobs for reason in job["attentionReasons"]} == set(AttentionReason)
    assert {permit["status"] for job in jobs for permit in job["permits"]} == set(PermitStatus)
