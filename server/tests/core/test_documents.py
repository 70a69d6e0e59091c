from contextlib import nullcontext

import pytest

from tests.support.media import make_jpeg, make_pdf
from winchline.core.documents import InvalidPdfError, check_pdf


@pytest.mark.parametrize(
    ("content", "expectation"),
    [
        pytest.param(make_pdf(), nullcontext(), id="whole"),
        pytest.param(b"\xef\xbb\xbf" + make_pdf() + bytes(4096), nullcontext(), id="padded"),
        pytest.param(make_jpeg(), pytest.raises(InvalidPdfError, match="header"), id="jpeg"),
        pytest.param(b"", pytest.raises(InvalidPdfError, match="header"), id="empty"),
        pytest.param(
            make_pdf()[:-100], pytest.raises(InvalidPdfError, match="EOF"), id="truncated"
        ),
    ],
)
def test_only_a_whole_pdf_passes(content, expectation):
    with expectation:
        check_pdf(content)
