import math
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw

WIDTH = 900
HEIGHT = 360
BASELINE_Y = 250
POINTS_PER_LOOP = 40


def draw_signature(seed: str) -> bytes:
    """Return a PNG of slanted loops that resembles handwriting. `seed` determines the shape."""
    random = Random(seed)
    points = []
    start_x = 90.0
    for loop_index in range(random.randint(8, 11)):
        is_tall = loop_index == 0 or random.random() < 0.3
        loop_height = random.uniform(130, 190) if is_tall else random.uniform(40, 70)
        loop_width = random.uniform(48, 66)
        for point_index in range(POINTS_PER_LOOP):
            progress = point_index / POINTS_PER_LOOP
            offset_y = loop_height * math.sin(math.pi * progress) ** 2
            offset_x = loop_width * progress + 22 * math.sin(math.tau * progress) + 0.3 * offset_y
            points.append((start_x + offset_x, BASELINE_Y - offset_y))
        start_x += loop_width

    image = Image.new("L", (WIDTH, HEIGHT), "white")
    ImageDraw.Draw(image).line(points, fill="black", width=5, joint="curve")
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
