from io import BytesIO

import pytest
from PIL import ExifTags, Image
from pypdf import PdfReader

from tests.support.assets import create_truck
from tests.support.jobs import create_accepted_job, create_job
from tests.support.media import make_jpeg
from tests.support.reports import create_approved_job, create_returned_job
from tests.support.waybills import WaybillUpload, sign_waybill, submit_signed_waybill


async def download_ticket(company, job):
    response = await company.office.get(f"/jobs/{job['id']}/ticket.pdf")
    return PdfReader(BytesIO(response.raise_for_status().content))


async def read_ticket_text(company, job):
    pages = (await download_ticket(company, job)).pages
    return " ".join(" ".join(page.extract_text() for page in pages).split())


async def download_embedded_photo(company, photo, photo_count=1):
    job = await create_accepted_job(company)
    upload = WaybillUpload(job, photo_count)
    upload.photos[upload.photo_ids[0]] = photo
    await sign_waybill(company.driver, (await upload.post(company.driver)).json())
    return (await download_ticket(company, job)).pages[1].images[0].image


async def test_ticket_holds_what_accounts_payable_needs(company):
    truck = await create_truck(company.office, unitNumber="T-410")
    job = await create_approved_job(company, truck=truck, poNumber="27-0114", loadWidthFt=10)

    text = await read_ticket_text(company, job)

    expected_values = [
        "Caprock Hauling",
        "Ticket #1001",
        "Approved Jan 12, 2027",
        "Pecos Basin Drilling",
        "27-0114",
        "Odessa yard",
        "Rig 214, Loving County",
        "Jan 15, 2027, 9:00 AM CST",
        "Mud pump skid",
        "64′ 0″ long × 8′ 6″ wide × 13′ 6″ high",
        "T-410",
        company.driver.name,
        "Texas single-trip permit, pending",
        "$2,400.00",
        "Received by R. Dunlap",
    ]
    assert [value for value in expected_values if value not in text] == []


async def test_pages_are_us_letter(company):
    ticket = await download_ticket(company, await create_approved_job(company))

    assert {(page.mediabox.width, page.mediabox.height) for page in ticket.pages} == {(612, 792)}


@pytest.mark.parametrize("customer", ["Peña Nguyễn Łukasz", '<b>A&B</b> <img src="x.png"/>'])
async def test_customer_prints_as_typed(company, customer):
    job = await create_job(company.office, customer=customer)

    assert customer in await read_ticket_text(company, job)


async def test_text_taller_than_a_page_prints_whole(company):
    job = await create_job(company.office, loadDesc="x\n" * 90 + "last line")

    assert "last line" in await read_ticket_text(company, job)


async def test_unapproved_ticket_says_so(company):
    job = await create_returned_job(company)

    assert "Not approved: rejected" in await read_ticket_text(company, job)


async def test_only_the_corrected_waybill_is_attached(company):
    job = await create_returned_job(company)
    await submit_signed_waybill(company.driver, job["id"], photo_count=2)

    ticket = await download_ticket(company, job)

    assert [len(page.images) for page in ticket.pages[1:]] == [1, 1]


async def test_sideways_photo_is_turned_upright(company):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = await download_embedded_photo(company, make_jpeg((80, 60), exif=exif))

    assert photo.size == (60, 80)


async def test_large_photo_is_reduced_to_print_size(company):
    photo = await download_embedded_photo(company, make_jpeg((3000, 4000)))

    assert photo.size == (1500, 2000)


async def test_photos_of_a_very_long_waybill_are_reduced_to_half_size(company):
    photo = await download_embedded_photo(company, make_jpeg((1500, 2000)), photo_count=41)

    assert photo.size == (750, 1000)


async def test_missing_photo_file_fails_the_ticket(company, media_storage):
    job = await create_approved_job(company)
    media_storage.get_path(job["waybills"][0]["photoKeys"][0]).unlink()

    response = await company.office.get(f"/jobs/{job['id']}/ticket.pdf")

    assert response.status_code == 503
