import json

import pytest

from dev.paths import PROJECT_DIRECTORY


def parametrize_shared_cases(file_name):
    """Run a test with each `case` of a file that the app's tests also run."""
    cases = json.loads((PROJECT_DIRECTORY / "test" / "fixtures" / file_name).read_bytes())
    return pytest.mark.parametrize("case", cases, ids=[case["name"] for case in cases])
