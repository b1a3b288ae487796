from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, String
from sqlalchemy.dialects.mysql import VARCHAR
from sqlalchemy.orm import Mapped, mapped_column

from fieldround.core.clock import get_now
from fieldround.core.limits import MAX_EMAIL_LENGTH, MAX_NAME_LENGTH
from fieldround.core.models import Base


class AccountRow(Base):
    """Erasure leaves only `id` and `erased_at`, so that old tokens get `member_erased`."""

    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    # Stored in lower case. The default collation would also equate different accents.
    email: Mapped[str | None] = mapped_column(
        VARCHAR(MAX_EMAIL_LENGTH, charset="utf8mb4", collation="utf8mb4_bin"), unique=True
    )
    password_hash: Mapped[str | None] = mapped_column(String(255))
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    erased_at: Mapped[datetime | None]


class RefreshTokenRow(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))
    sign_in_id: Mapped[UUID] = mapped_column(index=True)
    # The number of rotations since the sign-in.
    generation: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class RevokedSignInRow(Base):
    """Blocks the access tokens of an ended sign-in until the last of them has expired."""

    __tablename__ = "revoked_sign_ins"

    sign_in_id: Mapped[UUID] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class PasswordResetRow(Base):
    __tablename__ = "password_resets"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    code_hash: Mapped[str] = mapped_column(String(64))
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
