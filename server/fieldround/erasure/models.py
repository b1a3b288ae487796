from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from fieldround.core.clock import get_now
from fieldround.core.limits import MAX_EMAIL_LENGTH
from fieldround.core.models import Base


class ErasureJobRow(Base):
    """An unfinished erasure. Its last step deletes the member, which cascades to this row."""

    __tablename__ = "erasure_jobs"

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    company_id: Mapped[UUID]
    # Finds the stored responses about the member's invitation, which hold no member id.
    email: Mapped[str | None] = mapped_column(String(MAX_EMAIL_LENGTH))
    deletes_company: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
