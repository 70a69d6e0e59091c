from tests.access.case import DRIVER, AccessCase, Call
from tests.support.jobs import create_accepted_job
from tests.support.waybills import WaybillUpload, build_signature_body, upload_waybill


async def prepare_upload(company):
    return Call("/waybills", files=WaybillUpload(await create_accepted_job(company)).build_body())


async def prepare_signature(company):
    waybill = await upload_waybill(company.driver, await create_accepted_job(company))
    return Call("/signatures", json=build_signature_body(waybill))


CASES = {
    "uploadWaybill": AccessCase(
        DRIVER, prepare_upload, names_record=True, is_private_to_driver=True
    ),
    "signWaybill": AccessCase(
        DRIVER, prepare_signature, names_record=True, is_private_to_driver=True
    ),
}
