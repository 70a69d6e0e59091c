import codecs
import csv
from decimal import Decimal
from io import StringIO

import pytest

from tests.support.assets import create_truck
from tests.support.reports import JANUARY, create_approved_job, create_returned_job
from winchline.exports.tickets_csv import escape_text


async def export_rows(company):
    response = await company.office.get("/exports/tickets.csv", params=JANUARY)
    return list(csv.DictReader(StringIO(response.raise_for_status().content.decode("utf-8-sig"))))


async def test_row_describes_the_ticket_with_company_dates(company):
    await create_approved_job(
        company,
        truck=await create_truck(company.office, unitNumber="T-410"),
        customer='Peña, Sons & "Company"',
        poNumber="27-0114",
        scheduledAt="2027-01-16T03:00:00Z",
    )

    assert await export_rows(company) == [
        {
            "Ticket": "1001",
            "Scheduled": "2027-01-15",
            "Customer": 'Peña, Sons & "Company"',
            "AFE / PO": "27-0114",
            "Load": "Mud pump skid",
            "Load weight (lb)": "40000",
            "Pickup": "Odessa yard",
            "Drop-off": "Rig 214, Loving County",
            "Driver": company.driver.name,
            "Truck": "T-410",
            "Trailer": "",
            "Oversize": "No",
            "Approved": "2027-01-12",
            "Rate": "2400.00",
        }
    ]


async def test_total_equals_the_revenue_in_analytics(company):
    await create_approved_job(company, rate="1999.99")
    await create_approved_job(company, rate="0.02")
    await create_approved_job(company, scheduledAt="2027-02-01T12:00:00Z")
    await create_returned_job(company)

    total = sum(Decimal(row["Rate"]) for row in await export_rows(company))

    analytics = (await company.admin.get("/analytics", params=JANUARY)).json()
    assert total == Decimal(analytics["totalRevenue"]) == Decimal("2000.01")


async def test_file_starts_with_a_byte_order_mark(office_client):
    response = await office_client.get("/exports/tickets.csv")

    assert response.content.startswith(codecs.BOM_UTF8)


async def test_formula_in_a_text_field_is_exported_as_text(company):
    await create_approved_job(company, customer="=1+1")

    assert (await export_rows(company))[0]["Customer"] == "'=1+1"


@pytest.mark.parametrize("text", ["=A1", "+1 432", "-40 skid", "@SUM(A1)", "\t=A1"])
def test_formula_prefix_is_escaped(text):
    assert escape_text(text) == f"'{text}"


@pytest.mark.parametrize(
    "text", ["00412", "4500123456789012", "27E14", "3-14", "1/2/27", "11-2027", "MAR-27", "27.10"]
)
def test_text_that_excel_would_convert_gets_a_trailing_tab(text):
    assert escape_text(text) == f"{text}\t"


@pytest.mark.parametrize("text", ["410", "27-0114", "Mentone 12H", "T-410"])
def test_ordinary_text_is_unchanged(text):
    assert escape_text(text) == text
