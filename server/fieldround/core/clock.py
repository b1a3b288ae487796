from datetime import UTC, datetime


def normalize_instant(instant: datetime) -> datetime:
    """Convert to UTC and truncate to milliseconds, the precision that phones and JSON have."""
    return instant.astimezone(UTC).replace(microsecond=instant.microsecond // 1000 * 1000)


def get_now() -> datetime:
    return normalize_instant(datetime.now(UTC))


def format_instant(instant: datetime) -> str:
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
