from tests.access.case import ADMIN, OFFICE, AccessCase, Call
from tests.support.reports import FLEET_HEADER, JANUARY, TRUCK_ROW, create_approved_job, make_csv


async def prepare_analytics(company):
    await create_approved_job(company, rate="4321.09")
    return Call("/analytics", params=JANUARY, private_values=(company.driver.user_id, "4321.09"))


async def prepare_ticket_export(company):
    job = await create_approved_job(company)
    return Call("/exports/tickets.csv", params=JANUARY, private_values=(job["customer"],))


async def prepare_ticket_pdf(company):
    job = await create_approved_job(company)
    return Call(f"/jobs/{job['id']}/ticket.pdf")


CASES = {
    "getAnalytics": AccessCase(ADMIN, prepare_analytics),
    "exportTickets": AccessCase(OFFICE, prepare_ticket_export),
    "getTicketPdf": AccessCase(OFFICE, prepare_ticket_pdf, names_record=True),
    "importAssets": AccessCase(
        OFFICE,
        Call("/assets/import", files={"file": ("fleet.csv", make_csv([FLEET_HEADER, TRUCK_ROW]))}),
    ),
}
