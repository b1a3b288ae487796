"""The codes that admit a person to a company."""

from secrets import choice

# Without 0, O, 1, I and L, which people confuse when they read a code aloud.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code(length: int) -> str:
    return "".join(choice(CODE_ALPHABET) for _ in range(length))


def normalize_code(text: str) -> str:
    """Ignore letter case, whitespace and hyphens."""
    return "".join(text.replace("-", " ").split()).upper()
