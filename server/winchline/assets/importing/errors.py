from winchline.core.errors import InvalidInputError


class InvalidSpreadsheetError(InvalidInputError):
    """The file as a whole cannot be imported. `fields.file` tells the user what to change."""

    code = "invalid_spreadsheet"

    def __init__(self, detail: str, *, user_message: str) -> None:
        super().__init__(detail, fields={"file": user_message})
