import json

import pytest

from tests.support.assets import create_truck
from tests.support.fixtures import parametrize_shared_cases
from tests.support.responses import get_invalid_fields
from tests.support.safety import INCIDENT_ANSWERS, SafetyUpload, build_defect_answers, file_report

INJURY_ANSWERS = INCIDENT_ANSWERS | {
    "has_injuries": True,
    "injury_count": 1,
    "injury_severity": "first_aid",
}


async def find_invalid_fields(driver_client, category, answers):
    response = await SafetyUpload(category, answers).post(driver_client)
    return [] if response.is_success else get_invalid_fields(response)


@parametrize_shared_cases("safetyAnswerCases.json")
async def test_required_answers_match_the_app(company, case):
    answers = case["answers"]
    if "asset_id" in answers:
        answers = answers | {"asset_id": (await create_truck(company.office))["id"]}

    fields = await find_invalid_fields(company.driver, case["category"], answers)

    assert fields == [f"answers.{question_id}" for question_id in case["expectedMissingIds"]]


@pytest.mark.parametrize(
    ("question_id", "value"),
    [
        ("location_type", "moon"),
        ("location_type", ["yard"]),
        ("has_injuries", "yes"),
        ("injury_count", 0),
        ("injury_count", True),
        ("injury_count", 1.5),
        ("occurred_at", "yesterday"),
        ("occurred_at", "9999-12-31T23:59:00Z"),
        ("description", {"text": "nested"}),
        pytest.param("description", "a\0b", id="description-nul"),
        pytest.param("description", "a" * 4001, id="description-too-long"),
    ],
)
async def test_answer_of_the_wrong_kind_is_named(driver_client, question_id, value):
    answers = INJURY_ANSWERS | {question_id: value}

    assert await find_invalid_fields(driver_client, "incident", answers) == [
        f"answers.{question_id}"
    ]


@pytest.mark.parametrize("parts", [["tires", "tires"], ["tires", "radio"], "tires"])
async def test_defective_parts_are_distinct_choices(company, parts):
    answers = build_defect_answers(await create_truck(company.office), defective_parts=parts)

    assert await find_invalid_fields(company.driver, "defect", answers) == [
        "answers.defective_parts"
    ]


async def test_unit_of_another_company_is_refused(driver_client, other_company):
    answers = build_defect_answers(await create_truck(other_company.office))

    assert await find_invalid_fields(driver_client, "defect", answers) == ["answers.asset_id"]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("answers", "{"),
        ("answers", "[]"),
        pytest.param("answers", "[" * 100_000, id="answers-deeply-nested"),
        pytest.param("answers", json.dumps(INCIDENT_ANSWERS | {"mood": 1}), id="answers-unknown"),
        pytest.param("photoMetadata", json.dumps([{}] * 1000), id="photoMetadata-too-many"),
        ("catalogVersion", "99"),
        ("category", "complaint"),
    ],
)
async def test_malformed_part_is_named(driver_client, name, value):
    response = await SafetyUpload().post(driver_client, **{name: value})

    assert get_invalid_fields(response) == [name]


async def test_answer_to_a_hidden_question_is_not_stored(driver_client):
    report = await file_report(driver_client, answers=INJURY_ANSWERS | {"has_injuries": False})

    assert report["answers"] == INCIDENT_ANSWERS
