import re
import unicodedata

ACCENT_PATTERN = re.compile("[\u0300-\u036f]")
PUNCTUATION_PATTERN = re.compile(r"[\W_]+")
ANNOTATION_PATTERN = re.compile(r"\(.*?\)|\[.*?\]")


def normalize_text(text: str) -> str:
    """Return a comparison key that ignores case and accents, like the database's collation."""
    if text.isascii():
        return text.lower()
    return ACCENT_PATTERN.sub("", unicodedata.normalize("NFKD", text)).casefold()


def normalize_name(text: str) -> str:
    """Like `normalize_text`, and also ignores repeated whitespace."""
    return " ".join(normalize_text(text).split())


def normalize_header(text: str) -> str:
    """Return `unitprice` for `UNIT_PRICE`, `Unit price*` and `Unit Price (EUR)`."""
    return PUNCTUATION_PATTERN.sub("", ANNOTATION_PATTERN.sub("", normalize_text(text)))
