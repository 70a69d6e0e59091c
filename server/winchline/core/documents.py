from winchline.core.errors import InvalidInputError

# Readers accept this many bytes before the header and after the end-of-file marker.
_MARKER_SEARCH_BYTES = 1024


class InvalidPdfError(InvalidInputError):
    code = "invalid_pdf"


def check_pdf(content: bytes) -> None:
    """Raise InvalidPdfError unless content is a whole PDF, whatever its name or declared type."""
    if b"%PDF-" not in content[:_MARKER_SEARCH_BYTES]:
        raise InvalidPdfError("file has no %PDF- header", fields={"file": "Expected a PDF"})
    if b"%%EOF" not in content.rstrip(b"\0 \r\n")[-_MARKER_SEARCH_BYTES:]:
        raise InvalidPdfError("file has no %%EOF marker", fields={"file": "The PDF is truncated"})
