import pytest

from tests.support.safety import INCIDENT_ANSWERS, file_report


async def get_deadlines(driver_client, severity, *, is_cited=False, is_towed=False, **overrides):
    answers = INCIDENT_ANSWERS | {
        "incident_type": "crash",
        "nearest_town": "Pecos",
        "has_injuries": severity is not None,
        "injury_count": 1,
        "injury_severity": severity,
        "was_driver_cited": is_cited,
        "was_vehicle_towed": is_towed,
    }
    report = await file_report(driver_client, answers=answers | overrides)
    return report["postAccidentDeadlines"]


@pytest.mark.parametrize(
    ("severity", "is_cited", "is_towed", "is_test_expected"),
    [
        ("fatal", False, False, True),
        ("treated_off_site", True, False, True),
        ("hospitalized", True, False, True),
        (None, True, True, True),
        ("hospitalized", False, True, False),
        ("first_aid", True, False, False),
        (None, True, False, False),
    ],
)
async def test_crash_calls_for_tests_as_in_49_cfr_382_303(
    driver_client, severity, is_cited, is_towed, is_test_expected
):
    deadlines = await get_deadlines(driver_client, severity, is_cited=is_cited, is_towed=is_towed)

    assert (deadlines is not None) is is_test_expected


async def test_incident_that_is_not_a_crash_has_no_deadlines(driver_client):
    assert await get_deadlines(driver_client, "fatal", incident_type="injury") is None


async def test_deadlines_count_from_the_time_of_the_crash(driver_client):
    deadlines = await get_deadlines(driver_client, "fatal", occurred_at="2027-01-11T20:00:00-06:00")

    assert deadlines == {
        "alcoholTestDueAt": "2027-01-12T04:00:00-06:00",
        "drugTestDueAt": "2027-01-13T04:00:00-06:00",
    }
