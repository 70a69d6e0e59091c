"""The photos of the sample safety reports."""

import math
from random import Random

from PIL import Image, ImageDraw, ImageFilter

from dev.sample_company.drawings.canvas import draw_gradient, encode_jpeg

WIDTH = 1200
HEIGHT = 900


def _draw_desert(horizon: int) -> Image.Image:
    photo = draw_gradient((WIDTH, HEIGHT), "#6FA8DC", "#FFF6E4")
    photo.paste(draw_gradient((WIDTH, HEIGHT - horizon), "#CDB48C", "#A9885B"), (0, horizon))
    draw = ImageDraw.Draw(photo)
    random = Random(horizon)
    for _ in range(500):
        x, depth = random.uniform(0, WIDTH), random.random() ** 2
        y, size = horizon + depth * (HEIGHT - horizon), 4 + depth * random.uniform(6, 26)
        color = random.choice(["#7C8052", "#94794F", "#DCC9A6"])
        draw.ellipse((x, y, x + size, y + size / 2), fill=color)
    return photo


def _finish_photo(photo: Image.Image) -> bytes:
    return encode_jpeg(photo.filter(ImageFilter.BoxBlur(1)))


def draw_low_power_line() -> bytes:
    photo = _draw_desert(horizon=500)
    draw = ImageDraw.Draw(photo)
    draw.polygon([(585, 500), (625, 500), (1010, HEIGHT), (190, HEIGHT)], fill="#E6DAC3")
    for x in (170, 1030):
        draw.line((x, 760, x, 170), fill="#4B3A2A", width=16)
        draw.line((x - 65, 205, x + 65, 205), fill="#4B3A2A", width=11)
    for sag in (90, 125, 205):
        wire = [
            (170 + step * 21.5, 200 + sag * math.sin(step * math.pi / 40)) for step in range(41)
        ]
        draw.line(wire, fill="#25282B", width=4)
    return _finish_photo(photo)


def draw_leaking_wheel() -> bytes:
    photo = _draw_desert(horizon=330)
    draw = ImageDraw.Draw(photo)
    draw.ellipse((-100, 730, 1300, 850), fill="#6F5A3C")
    draw.rectangle((0, 60, WIDTH, 210), fill="#27303A")
    for index, x in enumerate(range(0, WIDTH, 150)):
        draw.rectangle((x, 115, x + 150, 150), fill="#ECECEC" if index % 2 else "#C62828")
    rings = (
        (275, "#17181A"),
        (245, "#26282B"),
        (160, "#C4C8CC"),
        (138, "#969CA3"),
        (58, "#44484D"),
    )
    for x in (305, 895):
        for radius, color in rings:
            draw.circle((x, 515), radius, fill=color)
        for index in range(10):
            angle = index * math.tau / 10
            draw.circle((x + 92 * math.cos(angle), 515 + 92 * math.sin(angle)), 11, fill="#E4E6E8")
    for x, length in ((285, 130), (305, 235), (324, 170)):
        draw.line((x, 565, x, 565 + length), fill="#4A3414", width=13)
    draw.ellipse((200, 790, 430, 835), fill="#2B1F0E")
    return _finish_photo(photo)


def draw_damaged_guardrail() -> bytes:
    photo = _draw_desert(horizon=360)
    draw = ImageDraw.Draw(photo)
    draw.polygon([(0, 700), (WIDTH, 620), (WIDTH, HEIGHT), (0, HEIGHT)], fill="#4D5054")
    draw.line((0, 735, WIDTH, 650), fill="#EFEFEF", width=10)
    for offset in (0, 130):
        draw.line((120 + offset, HEIGHT, 560 + offset, 680), fill="#26282A", width=24)
    rail = [(0, 560), (230, 545), (460, 535), (620, 590), (760, 500), (980, 495), (WIDTH, 480)]
    for x, y in rail:
        draw.line((x, y, x, 690 - x / 15), fill="#5A4632", width=22)
    draw.line(rail, fill="#BFC5CA", width=62, joint="curve")
    draw.line(rail, fill="#858C93", width=14, joint="curve")
    draw.polygon([(900, 830), (1040, 830), (970, 705)], outline="#E5392B", width=18)
    return _finish_photo(photo)
