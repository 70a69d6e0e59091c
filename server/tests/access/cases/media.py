from tests.access.case import MEMBERS, AccessCase, Call
from tests.support.safety import file_report


async def prepare_download(company):
    report = await file_report(company.driver, photo_count=1)
    return Call(f"/media/{report['photos'][0]['key']}")


CASES = {
    "getMedia": AccessCase(MEMBERS, prepare_download, names_record=True, is_private_to_driver=True),
}
