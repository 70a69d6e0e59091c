"""Cursive signatures: two capitals, then a hurried surname in one stroke."""

from itertools import pairwise

from winchline.waybills.rules import SignaturePoint

PAD_WIDTH = 330
PAD_HEIGHT = 220

_BASELINE = 150
_SCALE = 8
_SLANT = 0.22
_CAPITAL_WIDTH = 7
_LETTER_WIDTH = 3

# Control points, with y up from the baseline. A capital is 10 units high.
Path = list[tuple[float, float]]

_CAPITALS: dict[str, Path] = {
    "B": [(0, -1), (1, 11), (7, 9), (0, 5), (8, 4), (5, -1), (0, 1)],
    "D": [(1, 9), (1, -1), (-1, 0), (8, 1), (6, 11), (-2, 9)],
    "J": [(0, 5), (4, 13), (5, 3), (2, -6), (-1, -2), (6, 3)],
    "L": [(0, 6), (6, 8), (3, 13), (2, -1), (-2, 1), (7, -1)],
    "M": [(-1, -1), (1, 14), (2, -1), (5, 13), (5, -1), (7, 1)],
    "O": [(4, 10), (-1, 8), (0, -2), (7, 1), (5, 12), (1, 7), (7, 7)],
    "R": [(0, -1), (1, 11), (7, 10), (4, 5), (-1, 5), (6, -1)],
}
_ASCENDER: Path = [(0, 0), (4, 8), (1, 12), (1, 0)]
_DESCENDER: Path = [(0, 0), (2, 6), (2, -5), (-1, -7), (1, 0)]
_OVAL: Path = [(0, 1), (3, 4), (0, 4), (0, -1), (3, 1)]
_HUMP: Path = [(0, -1), (1, 6), (2, -1)]


def _get_letter_path(letter: str) -> Path:
    if letter in "bdfhklt":
        return _ASCENDER
    if letter in "gjpqyz":
        return _DESCENDER
    return _OVAL if letter in "aeo" else _HUMP


def _shift_path(path: Path, offset: float) -> Path:
    return [(x + offset, y) for x, y in path]


def _smooth_path(path: Path) -> Path:
    """Round the corners with three passes of Chaikin's algorithm."""
    for _ in range(3):
        inner_points = [
            (x0 + (x1 - x0) * weight, y0 + (y1 - y0) * weight)
            for (x0, y0), (x1, y1) in pairwise(path)
            for weight in (0.25, 0.75)
        ]
        path = [path[0], *inner_points, path[-1]]
    return path


def draw_signature(signer_name: str) -> list[list[SignaturePoint]]:
    """Return the strokes of a name such as "R. Dunlap", whose initials are in _CAPITALS."""
    initial, surname = signer_name.split(". ")
    surname_path: Path = []
    for index, letter in enumerate(surname[1:]):
        offset = 2 * _CAPITAL_WIDTH + index * _LETTER_WIDTH
        surname_path += _shift_path(_get_letter_path(letter), offset)
    surname_path.append((surname_path[-1][0] + 6, 3))
    paths = [_CAPITALS[initial], _shift_path(_CAPITALS[surname[0]], _CAPITAL_WIDTH), surname_path]
    return [
        [
            SignaturePoint(x=(3 + x + y * _SLANT) * _SCALE, y=_BASELINE - y * _SCALE)
            for x, y in _smooth_path(path)
        ]
        for path in paths
    ]
