def calculate_percentage(part: int, total: int) -> int | None:
    """Round half up to a whole percentage, as the phone does. Return None if `total` is 0."""
    return (part * 200 + total) // (total * 2) if total else None
