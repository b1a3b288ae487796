"""The one place that ends a session, whether by check-out, auto-close or correction."""

from datetime import datetime, timedelta

from fieldround.attendance.hours import calculate_hours
from fieldround.attendance.models import AttendanceRow, AttendanceStatus
from fieldround.core.errors import InvalidInputError

# The length of the longest day, on which DST ends.
MAX_SESSION_HOURS = 25


def check_session_times(check_in_at: datetime, check_out_at: datetime) -> None:
    if check_out_at < check_in_at:
        raise InvalidInputError.for_field("checkOutAt", "Must not be before the check-in")
    if check_out_at - check_in_at > timedelta(hours=MAX_SESSION_HOURS):
        message = f"The limit is {MAX_SESSION_HOURS} hours after the check-in"
        raise InvalidInputError.for_field("checkOutAt", message)


def close_session(row: AttendanceRow, check_out_at: datetime, status: AttendanceStatus) -> None:
    row.status = status
    row.check_out_at = check_out_at
    row.hours_worked = calculate_hours([(row.check_in_at, check_out_at)])
