"""Drawn photos for demo data: `create_photo(session, member, draw_shelf(seed), attach_to=row)`."""

from collections.abc import Sequence
from decimal import Decimal
from random import Random
from uuid import uuid4

from PIL import Image, ImageDraw, ImageFont
from sqlalchemy.orm import Session

from fieldround.core.models import Record
from fieldround.media.models import AttachmentRow
from fieldround.media.schemas import get_photo_url
from fieldround.media.service import build_media
from fieldround.media.storage import get_file_path
from fieldround.members.models import MemberRow

PACK_COLORS = ("#C0392B", "#E67E22", "#F1C40F", "#27AE60", "#2471A3", "#7D3C98", "#5D4037")


def draw_shelf(seed: int) -> Image.Image:
    random = Random(seed)
    image = Image.new("RGB", (1200, 900), "#4A4642")
    draw = ImageDraw.Draw(image)
    for shelf_y in (260, 560, 860):
        draw.rectangle((0, shelf_y, 1200, shelf_y + 40), "#D9D6D0")
        x = random.randint(-30, 10)
        while x < 1200:
            width, height = random.randint(60, 105), random.randint(140, 225)
            color, top = random.choice(PACK_COLORS), shelf_y - height
            draw.rectangle((x + 8, shelf_y + 7, x + 78, shelf_y + 33), "#FFF6B0")
            price = f"{random.randint(1, 9)}.{random.choice((29, 49, 99))}"
            draw.text((x + 43, shelf_y + 20), price, "#222222", anchor="mm", font_size=20)
            for _ in range(random.randint(2, 4)):
                draw.rounded_rectangle((x, top, x + width, shelf_y), 8, color)
                draw.rectangle((x, top + height * 0.3, x + width, top + height * 0.6), "#FAF6EC")
                draw.circle((x + width / 2, top + height * 0.45), 15, color)
                x += width + 5
            x += random.randint(6, 30)
    return image


def draw_receipt(
    merchant: str, date_text: str, lines: Sequence[tuple[str, Decimal]]
) -> Image.Image:
    """`lines` holds (description, amount) pairs. The total is their sum."""
    image = Image.new("RGB", (900, 1200), "#7A5C42")
    draw = ImageDraw.Draw(image)
    font = ImageFont.load_default(30)
    total_y = 430 + 52 * len(lines)
    draw.rectangle((170, 110, 730, total_y + 330), "#FAF8F2")
    draw.text((450, 200), merchant.upper(), "#222222", anchor="mm", font_size=38)
    draw.text((450, 260), date_text, "#555555", font, anchor="mm")
    total = sum((amount for _, amount in lines), Decimal(0))
    rows = [(370 + 52 * index, *line) for index, line in enumerate(lines)]
    for y, description, amount in [*rows, (total_y, "TOTAL", total)]:
        draw.text((210, y), description, "#222222", font, anchor="lm")
        draw.text((690, y), f"{amount:,.2f}", "#222222", font, anchor="rm")
    for y in (315, total_y - 50):
        draw.line((210, y, 690, y), "#999999", 2)
    draw.text((450, total_y + 110), "Thank you", "#555555", font, anchor="mm")
    random = Random(merchant)
    for x in range(260, 640, 10):
        draw.rectangle((x, total_y + 180, x + random.randint(1, 7), total_y + 260), "#222222")
    return image.rotate(2, Image.Resampling.BICUBIC, fillcolor="#7A5C42")


def create_photo(
    session: Session, member: MemberRow, image: Image.Image, *, attach_to: Record | None = None
) -> str:
    """Store `image` as an upload of `member`, and return its URL."""
    media = build_media(member, uuid4(), "image/jpeg")
    path = get_file_path(media)
    path.parent.mkdir(parents=True, exist_ok=True)
    image.save(path, "JPEG", quality=70)
    session.add(media)
    session.flush()
    if attach_to is not None:
        entity = attach_to.get_entity_name()
        session.add(AttachmentRow(media_id=media.id, entity=entity, record_id=attach_to.id))
    return get_photo_url(media.id)
