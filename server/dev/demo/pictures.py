"""Flat illustrations that stand in for photos. Each is a function of a seeded generator."""

import math
from collections.abc import Callable
from random import Random

from PIL import Image, ImageDraw

WIDTH, HEIGHT = 900, 1200

BRICK, APRICOT, NAVY, PLUM = "#B9583B", "#E58F5B", "#35507A", "#6B4463"
MOSS, SAGE, PINE, INK = "#5C8B6E", "#9CC5A8", "#2F5A47", "#16241D"
CREAM, PAPER, GOLD = "#FBF1DC", "#EAD9B8", "#F2B544"
BRIGHT_COLORS = [APRICOT, GOLD, SAGE, CREAM]

Canvas = ImageDraw.ImageDraw
Drawing = Callable[[Canvas, Random], None]


def draw_glow(canvas: Canvas, x: float, y: float, radius: float) -> None:
    for fraction in (1, 0.7, 0.45):
        canvas.circle((x, y), radius * fraction, f"{GOLD}24")


def draw_table(canvas: Canvas, random: Random) -> None:
    for offset in range(0, HEIGHT, 150):
        canvas.rectangle((0, offset, WIDTH, offset + 75), f"{CREAM}16")
        canvas.rectangle((offset, 0, offset + 75, HEIGHT), f"{CREAM}16")
    for x, y, radius in [(450, 600, 240), (130, 170, 150), (790, 1030, 165), (800, 150, 90)]:
        canvas.circle((x + 12, y + 16), radius, f"{INK}40")
        canvas.circle((x, y), radius, CREAM)
        canvas.circle((x, y), radius * 0.7, random.choice([APRICOT, GOLD]), PAPER, 10)
        for index in range(22):
            distance = radius * 0.56 * math.sqrt(index / 22)
            centre = (x + distance * math.cos(index * 2.4), y + distance * math.sin(index * 2.4))
            size = radius * random.uniform(0.025, 0.07)
            canvas.circle(centre, size, random.choice([BRICK, PINE, MOSS, CREAM]))
    canvas.rounded_rectangle((755, 470, 777, 810), 11, PAPER)
    canvas.ellipse((730, 390, 802, 500), PAPER)
    canvas.rounded_rectangle((60, 940, 400, 1090), 75, PAPER)
    for x in range(140, 340, 70):
        canvas.line((x, 1055, x + 35, 975), APRICOT, 12)


def draw_lights(canvas: Canvas, random: Random) -> None:
    for top in (130, 370):
        slope = random.uniform(-0.12, 0.12)
        points = [
            (x, top + slope * x + 130 * math.sin(math.pi * x / WIDTH)) for x in range(0, 901, 30)
        ]
        canvas.line(points, INK, 5)
        for x, y in points[2::4]:
            draw_glow(canvas, x, y + 22, 80)
            canvas.circle((x, y + 22), 20, random.choice([GOLD, CREAM]))
    for x in range(110, WIDTH, 225):
        y = random.randint(730, 820)
        canvas.rounded_rectangle((x - 100, y + 70, x + 100, 1300), 95, random.choice(BRIGHT_COLORS))
        canvas.circle((x, y), 62, INK)
    canvas.rectangle((0, 1060, WIDTH, HEIGHT), INK)


def draw_candles(canvas: Canvas, random: Random) -> None:
    canvas.rectangle((0, 900, WIDTH, HEIGHT), f"{INK}90")
    for x in (220, 450, 680):
        top = random.randint(380, 640)
        draw_glow(canvas, x, top - 70, 220)
        canvas.rounded_rectangle((x - 36, top, x + 36, 920), 10, CREAM)
        canvas.ellipse((x - 26, top - 120, x + 26, top - 14), GOLD)
        canvas.ellipse((x - 11, top - 70, x + 11, top - 18), CREAM)
        canvas.chord((x - 90, 830, x + 90, 980), 0, 180, APRICOT)


def draw_flowers(canvas: Canvas, random: Random) -> None:
    canvas.rectangle((0, 980, WIDTH, HEIGHT), f"{INK}60")
    for x, y in [(210, 450), (370, 290), (570, 330), (710, 500), (440, 520)]:
        canvas.line((450, 800, x, y), SAGE, 10)
        color = random.choice([APRICOT, GOLD, CREAM])
        for index in range(8):
            angle = index * math.pi / 4
            canvas.circle((x + 58 * math.cos(angle), y + 58 * math.sin(angle)), 30, color)
        canvas.circle((x, y), 38, INK)
    canvas.rounded_rectangle((385, 680, 515, 850), 16, CREAM)
    canvas.rounded_rectangle((310, 770, 590, 1030), 110, CREAM)
    canvas.rectangle((311, 880, 589, 915), APRICOT)


def draw_skyline(canvas: Canvas, random: Random) -> None:
    moon = (random.randint(220, 680), 380)
    draw_glow(canvas, *moon, 330)
    canvas.circle(moon, 100, CREAM)
    for x in range(-30, WIDTH, 195):
        top = random.randint(600, 820)
        outline = [(x, HEIGHT), (x, top), (x + 95, top - 85), (x + 190, top), (x + 190, HEIGHT)]
        canvas.polygon(outline, INK)
        for y in range(top + 40, HEIGHT, 105):
            for left in (x + 35, x + 112):
                canvas.rectangle((left, y, left + 42, y + 60), random.choice([GOLD, PINE, PINE]))


def draw_books(canvas: Canvas, random: Random) -> None:
    for shelf in (560, 1020):
        x = 50
        while x < WIDTH - 130:
            width, top = random.randint(55, 105), shelf - random.randint(230, 350)
            canvas.rounded_rectangle((x, top, x + width, shelf), 8, random.choice(BRIGHT_COLORS))
            canvas.rectangle((x + 12, top + 40, x + width - 12, top + 54), f"{INK}60")
            x += width + 8
        canvas.rectangle((0, shelf, WIDTH, shelf + 34), INK)


def draw_picture(drawing: Drawing, seed: int) -> Image.Image:
    backgrounds = [BRICK, NAVY, PLUM, PINE]
    image = Image.new("RGB", (WIDTH, HEIGHT), backgrounds[seed % len(backgrounds)])
    drawing(ImageDraw.Draw(image, "RGBA"), Random(seed))
    return image
