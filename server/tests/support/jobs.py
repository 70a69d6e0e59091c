from tests.support.assets import create_truck

# Three days after the test clock's start, so that an open job is not due soon.
SCHEDULED_AT = "2027-01-15T15:00:00Z"


def build_job_body(**overrides):
    return {
        "customer": "Pecos Basin Drilling",
        "pickup": "Odessa yard",
        "dropoff": "Rig 214, Loving County",
        "scheduledAt": SCHEDULED_AT,
        "loadDesc": "Mud pump skid",
        "loadLengthFt": 30,
        "loadWidthFt": 8,
        "loadHeightFt": 9,
        "loadWeightLb": 40_000,
        "rate": "2400.00",
    } | overrides


def build_accept_body(truck, **overrides):
    return {
        "truckId": truck["id"],
        "measuredLengthFt": 64,
        "measuredWidthFt": 8.5,
        "measuredHeightFt": 13.5,
        "measuredAxles": 6,
    } | overrides


async def create_jobs(office_client, **overrides):
    response = await office_client.post("/jobs", json=build_job_body(**overrides))
    return response.raise_for_status().json()


async def create_job(office_client, **overrides):
    """Return the first job that was created, with the fields of GET /jobs/{id}."""
    job = await create_jobs(office_client, **overrides)
    del job["jobIds"]
    return job


async def get_job(client, job):
    return (await client.get(f"/jobs/{job['id']}")).raise_for_status().json()


async def list_jobs(client, **params):
    return (await client.get("/jobs", params=params)).raise_for_status().json()["items"]


async def patch_job(office_client, job, **body):
    return await office_client.patch(f"/jobs/{job['id']}", json=body)


async def post_job_action(client, job, action, **body):
    return await client.post(f"/jobs/{job['id']}/{action}", json=body or None)


async def assign_job(office_client, job, driver_client):
    driver_id = driver_client and driver_client.user_id
    return await post_job_action(office_client, job, "assign", driverId=driver_id)


async def accept_job(driver_client, job, truck, **overrides):
    body = build_accept_body(truck, **overrides)
    return await post_job_action(driver_client, job, "accept", **body)


async def create_assigned_job(company, *, driver=None, **overrides):
    driver = driver or company.driver
    return await create_job(company.office, driverId=driver.user_id, **overrides)


async def create_accepted_job(company, *, driver=None, truck=None, **overrides):
    """Return a job in progress, as its driver sees it. It gets a new truck unless one is given."""
    driver = driver or company.driver
    truck = truck or await create_truck(company.office)
    job = await create_assigned_job(company, driver=driver, **overrides)
    response = await accept_job(driver, job, truck, oversizeAcknowledged=True)
    return response.raise_for_status().json()


async def reject_job(office_client, job, reason="The ticket is unreadable", **body):
    return await post_job_action(office_client, job, "reject", reason=reason, **body)


def list_timeline_actions(job):
    return [entry["action"] for entry in job["timeline"]]


def list_ticket_numbers(jobs):
    return [job["ticketNumber"] for job in jobs]


async def get_board_groups(office_client, **params):
    response = await office_client.get("/board", params=params)
    return {group["group"]: group for group in response.raise_for_status().json()["groups"]}


async def get_attention_reasons(office_client, job):
    """Return the job's reasons from the Board's Needs attention group, or [] if it is not there."""
    jobs = (await get_board_groups(office_client))["needs_attention"]["items"]
    return next((item["attentionReasons"] for item in jobs if item["id"] == job["id"]), [])
