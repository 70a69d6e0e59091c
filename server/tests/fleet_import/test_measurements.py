import json

import pytest

from dev.paths import PROJECT_DIRECTORY
from winchline.assets.measurements import UnreadableValueError, parse_dimension, parse_weight

FIXTURE_DIRECTORY = PROJECT_DIRECTORY / "test" / "fixtures"
DIMENSIONS = json.loads((FIXTURE_DIRECTORY / "typedDimensions.json").read_bytes())
WEIGHTS = json.loads((FIXTURE_DIRECTORY / "typedWeights.json").read_bytes())


@pytest.mark.parametrize("case", DIMENSIONS["valid"], ids=lambda case: case["text"])
def test_typed_dimension_is_parsed(case):
    assert parse_dimension(case["text"]) == case["feet"]


@pytest.mark.parametrize("case", DIMENSIONS["invalid"], ids=lambda case: case["text"])
def test_unreadable_dimension_is_refused(case):
    with pytest.raises(UnreadableValueError):
        parse_dimension(case["text"])


@pytest.mark.parametrize("case", WEIGHTS["valid"], ids=lambda case: case["text"])
def test_typed_weight_is_parsed(case):
    assert parse_weight(case["text"]) == case["pounds"]


@pytest.mark.parametrize("case", WEIGHTS["invalid"], ids=lambda case: case["text"])
def test_unreadable_weight_is_refused(case):
    with pytest.raises(UnreadableValueError):
        parse_weight(case["text"])
