from io import BytesIO

from openpyxl import Workbook

from tests.support.jobs import post_job_action
from tests.support.waybills import create_signed_job

JANUARY = {"from": "2027-01-01", "to": "2027-01-31"}

FLEET_HEADER = ["Unit #", "Type", "Length (ft)", "Width", "Height", "Axles", "Empty weight"]
TRUCK_ROW = ["T-410", "Truck", "24", "8.5", "13.5", "3", "19400"]
FLOAT_ROW = ["F-22", "Float", "48", "8.5", "5", "3", "13800"]


async def create_approved_job(company, **overrides):
    job = await create_signed_job(company, **overrides)
    return (await post_job_action(company.office, job, "approve")).raise_for_status().json()


async def create_returned_job(company, **overrides):
    job = await create_signed_job(company, **overrides)
    response = await post_job_action(
        company.office, job, "reject", reason="Blurry photo", shouldCloseJob=False
    )
    return response.raise_for_status().json()


def make_csv(rows, *, delimiter=",", newline="\n", encoding="utf-8"):
    return "".join(delimiter.join(row) + newline for row in rows).encode(encoding)


def build_workbook(rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    return workbook


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


async def import_fleet(office_client, content, **params):
    files = {"file": ("fleet", content)}
    return await office_client.post("/assets/import", params=params, files=files)
