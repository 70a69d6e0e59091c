"""Dimensions and weights as people write them.

The app parses the same forms offline; both run the cases in test/fixtures/typed*.json.
"""

import re

INCHES_PER_FOOT = 12
TENTHS_PER_INCH = 10
TENTHS_PER_FOOT = INCHES_PER_FOOT * TENTHS_PER_INCH
POUNDS_PER_UNIT = {"k": 1_000, "ton": 2_000, "tons": 2_000}

_NUMBER = r"([0-9]+\.?[0-9]*|\.[0-9]+)"
_FEET = re.compile(rf"{_NUMBER} ?'?")
_INCHES = re.compile(rf'{_NUMBER} ?"')
_FEET_AND_INCHES = re.compile(rf"""([0-9]+)(?: ?'[ ,-]*| ?- ?| ){_NUMBER} ?"?""")
_METRIC_LENGTH = re.compile(r"\d ?(mm|cm|m|meters?|metres?)$")

_WEIGHT = re.compile(
    r"((?:[0-9]{1,3}(?:[, ][0-9]{3})+|[0-9]+)(?:\.[0-9]*)?) ?(k|tons?)? ?(?:lbs?\.?|pounds?|#)?"
)
_METRIC_WEIGHT = re.compile(r"\d ?(kgs?|kilos?|kilograms?|tonnes?)$")


class UnreadableValueError(ValueError):
    """The message is shown to the user."""


def _normalize_length_units(text: str) -> str:
    """Rewrite every spelling of feet as ' and of inches as "."""
    text = re.sub("[–—]", "-", " ".join(text.lower().split()))
    text = re.sub(r"[′‘’`´]|feet|foot|ft\.?", "'", text)
    return re.sub(r"[″“”]|''|inches|inch|in\.?", '"', text)


def _parse_feet(text: str) -> float:
    if match := _FEET.fullmatch(text):
        return float(match[1])
    if match := _INCHES.fullmatch(text):
        return float(match[1]) / INCHES_PER_FOOT
    if match := _FEET_AND_INCHES.fullmatch(text):
        if float(match[2]) >= INCHES_PER_FOOT:
            raise UnreadableValueError("Inches must be under 12")
        return float(match[1]) + float(match[2]) / INCHES_PER_FOOT

    if _METRIC_LENGTH.search(text):
        raise UnreadableValueError("Use feet and inches, not metric")
    if re.search(r"\d, ?\d", text):
        raise UnreadableValueError("Leave out the comma: 13′ 6″ or 13.5")
    raise UnreadableValueError("Enter feet and inches, like 13′ 6″")


def parse_dimension(text: str) -> float:
    """Return decimal feet, rounded to a tenth of an inch."""
    inch_tenths = round(_parse_feet(_normalize_length_units(text)) * TENTHS_PER_FOOT)
    return round(inch_tenths / TENTHS_PER_FOOT, 4)


def parse_weight(text: str) -> int:
    """Return whole pounds. A ton is a short ton."""
    text = " ".join(text.lower().split())
    if _METRIC_WEIGHT.search(text):
        raise UnreadableValueError("Use pounds, not metric")
    match = _WEIGHT.fullmatch(text)
    if match is None:
        raise UnreadableValueError("Enter pounds, like 46,000")
    number, unit = match.groups()
    # "46.000" is 46 lb or 46,000 lb, depending on the writer's convention.
    if unit is None and re.fullmatch(r"\d{1,3}\.\d{3}", number):
        raise UnreadableValueError("Use a comma for thousands, like 46,000")
    return round(float(re.sub("[, ]", "", number)) * POUNDS_PER_UNIT.get(unit, 1))


def format_dimension(feet: float) -> str:
    whole_feet, inch_tenths = divmod(round(feet * TENTHS_PER_FOOT), TENTHS_PER_FOOT)
    return f"{whole_feet}′ {inch_tenths / TENTHS_PER_INCH:g}″"


def format_weight(pounds: float) -> str:
    return f"{pounds:,.0f} lb"
