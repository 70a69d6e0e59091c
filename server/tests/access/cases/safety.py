from tests.access.case import DRIVER, MEMBERS, OFFICE, AccessCase, Call
from tests.support.safety import SafetyUpload, file_report


async def prepare_list(company):
    report = await file_report(company.driver)
    return Call("/safety-reports", private_values=(report["id"],))


async def prepare_repeated_upload(company):
    report = await file_report(company.driver)
    body = SafetyUpload().build_body(clientId=report["clientId"])
    return Call("/safety-reports", files=body, private_values=(report["id"],))


async def prepare_detail(company):
    report = await file_report(company.driver)
    return Call(f"/safety-reports/{report['id']}")


async def prepare_review(company):
    report = await file_report(company.driver)
    return Call(f"/safety-reports/{report['id']}/review")


CASES = {
    "listSafetyReports": AccessCase(MEMBERS, prepare_list),
    "uploadSafetyReport": AccessCase(DRIVER, prepare_repeated_upload),
    "getSafetyReport": AccessCase(
        MEMBERS, prepare_detail, names_record=True, is_private_to_driver=True
    ),
    "reviewSafetyReport": AccessCase(OFFICE, prepare_review, names_record=True),
}
