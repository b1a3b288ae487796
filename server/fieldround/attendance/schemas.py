from datetime import date
from typing import Literal
from uuid import UUID

from fieldround.attendance.models import AttendanceStatus
from fieldround.core.fields import AccuracyMeters, Instant, Latitude, Longitude, RequiredNote
from fieldround.core.schemas import OMITTED, OwnedRecordSchema, PatchSchema, Schema


class AttendanceCorrection(Schema):
    """The previous values are null on a session that the correction added."""

    corrected_at: Instant
    corrected_by: UUID
    note: str
    previous_check_in_at: Instant | None
    previous_check_out_at: Instant | None
    previous_status: AttendanceStatus | None


class Attendance(OwnedRecordSchema):
    date: date
    status: AttendanceStatus
    check_in_at: Instant
    check_in_lat: float | None
    check_in_lng: float | None
    check_in_accuracy_m: float | None
    check_in_mocked: bool
    check_out_at: Instant | None
    check_out_lat: float | None
    check_out_lng: float | None
    check_out_received_at: Instant | None
    reported_check_out_at: Instant | None
    hours_worked: float | None
    correction_note: str | None
    history: list[AttendanceCorrection]


class AttendanceCreate(Schema):
    """A check-in, or, with `checkOutAt` and `correctionNote`, a session that a manager adds."""

    id: UUID
    member_id: UUID | None = None
    check_in_at: Instant
    check_in_lat: Latitude | None = None
    check_in_lng: Longitude | None = None
    check_in_accuracy_m: AccuracyMeters | None = None
    check_in_mocked: bool = False
    check_out_at: Instant | None = None
    correction_note: RequiredNote | None = None


class AttendanceUpdate(PatchSchema):
    """A check-out, or, with `correctionNote`, a manager's correction."""

    check_in_at: Instant = OMITTED
    check_out_at: Instant = OMITTED
    check_out_lat: Latitude | None = OMITTED
    check_out_lng: Longitude | None = OMITTED
    correction_note: RequiredNote = OMITTED
    status: Literal["corrected"] = OMITTED
