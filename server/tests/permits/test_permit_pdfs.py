import pytest

from tests.support.media import make_jpeg, make_pdf
from tests.support.permits import (
    create_permit,
    enable_blankets,
    get_permit,
    patch_permit,
    upload_blanket_pdf,
    upload_permit_pdf,
)
from tests.support.responses import get_error
from winchline.permits.rules import MAX_PDF_BYTES

PDF = make_pdf("TX single-trip permit")


async def download_pdf(client, permit):
    pdf_key = (await get_permit(client, permit))["pdfKey"]
    return (await client.get(f"/media/{pdf_key}")).raise_for_status().content


async def test_driver_downloads_the_latest_upload(company):
    permit = await create_permit(company)
    await upload_permit_pdf(company.office, permit, make_pdf("Draft"))

    await upload_permit_pdf(company.office, permit, PDF)

    assert await download_pdf(company.driver, permit) == PDF


@pytest.mark.parametrize(
    ("make_content", "expected"),
    [
        (make_jpeg, (422, "invalid_pdf")),
        (lambda: PDF[: len(PDF) // 2], (422, "invalid_pdf")),
        (lambda: PDF.ljust(MAX_PDF_BYTES + 1), (413, "payload_too_large")),
    ],
    ids=["a photo named .pdf", "truncated", "too large"],
)
async def test_refused_file_leaves_the_current_pdf(company, make_content, expected):
    permit = await create_permit(company)
    await upload_permit_pdf(company.office, permit, PDF)

    response = await upload_permit_pdf(company.office, permit, make_content())

    assert get_error(response) == expected
    assert await download_pdf(company.office, permit) == PDF


async def test_blanket_pdf_is_checked_by_content(admin_client):
    response = await upload_blanket_pdf(admin_client, make_jpeg())

    assert get_error(response) == (422, "invalid_pdf")


class TestBlanketPdf:
    @pytest.fixture
    async def permit(self, company):
        await enable_blankets(company.admin)
        await upload_blanket_pdf(company.admin, PDF)
        return await create_permit(company)

    async def test_it_is_the_pdf_of_a_blanket_permit(self, company, permit):
        assert await download_pdf(company.driver, permit) == PDF

    async def test_it_does_not_stay_on_a_single_trip_permit(self, company, permit):
        response = await patch_permit(company.office, permit, blanket=False)

        assert response.json()["pdfKey"] is None

    async def test_admin_can_remove_it(self, company, permit):
        await company.admin.delete("/company/blanket-permits/TX/pdf")

        assert (await get_permit(company.driver, permit))["pdfKey"] is None
