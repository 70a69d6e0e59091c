from tests.access.case import ADMIN, MEMBERS, OFFICE, AccessCase, Call
from tests.support.jobs import create_assigned_job
from tests.support.permits import build_pdf_files

BLANKET_PDF_PATH = "/company/blanket-permits/TX/pdf"


async def prepare_permit_creation(company):
    job = await create_assigned_job(company)
    return Call("/permits", json={"jobId": job["id"], "state": "TX"})


def build_permit_case(allowed_callers, path, **arguments):
    async def prepare_call(company):
        creation = await prepare_permit_creation(company)
        permit_id = (await company.office.post(creation.url, **creation.arguments)).json()["id"]
        return Call(path.format(id=permit_id), private_values=(permit_id,), **arguments)

    names_record = "{id}" in path
    return AccessCase(
        allowed_callers,
        prepare_call,
        names_record=names_record,
        is_private_to_driver=names_record and "driver" in allowed_callers,
    )


CASES = {
    "listPermits": build_permit_case(MEMBERS, "/permits"),
    "createPermit": AccessCase(OFFICE, prepare_permit_creation, names_record=True),
    "getPermit": build_permit_case(MEMBERS, "/permits/{id}"),
    "updatePermit": build_permit_case(OFFICE, "/permits/{id}", json={"status": "submitted"}),
    "deletePermit": build_permit_case(OFFICE, "/permits/{id}"),
    "uploadPermitPdf": build_permit_case(OFFICE, "/permits/{id}/pdf", files=build_pdf_files()),
    "uploadBlanketPdf": AccessCase(ADMIN, Call(BLANKET_PDF_PATH, files=build_pdf_files())),
    "deleteBlanketPdf": AccessCase(ADMIN, Call(BLANKET_PDF_PATH)),
}
