import enum
from datetime import datetime
from decimal import Decimal
from typing import TYPE_CHECKING, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    JSON,
    BigInteger,
    ColumnElement,
    Double,
    Enum,
    ForeignKey,
    Index,
    MetaData,
    Numeric,
    String,
    Text,
    or_,
    true,
)
from sqlalchemy.dialects.mysql import LONGTEXT, VARCHAR
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from fieldround.core.clock import get_now
from fieldround.core.columns import BinaryUuid, UtcDateTime
from fieldround.core.limits import MAX_IDEMPOTENCY_KEY_LENGTH

if TYPE_CHECKING:
    from fieldround.core.context import Context


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        UUID: BinaryUuid,
        datetime: UtcDateTime,
        float: Double,
        Decimal: Numeric(20, 2),
        str: Text,
        enum.Enum: Enum(enum.Enum, native_enum=False, length=32, values_callable=list_enum_values),
    }


class Record(Base):
    """A company's row that phones can hold. Its entity name is its table name in kebab case."""

    __abstract__ = True

    # The members whom a row concerns, its owner first. Empty: the whole company.
    owner_attributes: ClassVar[tuple[str, ...]] = ()
    # Other attributes whose change can take a row off a phone, such as a client's territory.
    scope_attributes: ClassVar[tuple[str, ...]] = ()

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), sort_order=-1)
    revision: Mapped[int] = mapped_column(BigInteger)
    entered_at: Mapped[datetime] = mapped_column(default=get_now)
    received_at: Mapped[datetime] = mapped_column(default=get_now)
    # The last change of each edited attribute. It holds a `FieldChange` of core.conflicts.
    field_changes: Mapped[dict[str, Any] | None] = mapped_column(
        JSON(none_as_null=True), deferred=True
    )

    def __init_subclass__(cls, **kwargs: Any) -> None:
        """Give each table the index that delta sync reads."""
        super().__init_subclass__(**kwargs)
        if hasattr(cls, "__table__") and "company_id" in cls.__table__.c:
            Index(None, cls.__table__.c.company_id, cls.__table__.c.revision)

    @classmethod
    def get_entity_name(cls) -> str:
        return str(cls.__tablename__).replace("_", "-")

    @classmethod
    def build_scope_condition(cls, context: "Context") -> ColumnElement[bool]:
        """Select the company's rows that the caller may read. Override it for another rule."""
        if not cls.owner_attributes:
            return true()
        return or_(*(context.scope.build_condition(getattr(cls, a)) for a in cls.owner_attributes))


class OwnedRecord(Record):
    """A member's own work, visible to that member and the managers above them."""

    __abstract__ = True

    owner_attributes: ClassVar[tuple[str, ...]] = ("member_id",)

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), sort_order=-1)


class RevisionCounterRow(Base):
    """Separate from `companies`, where its lock would deadlock with foreign-key locks."""

    __tablename__ = "revision_counters"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)


class TombstoneRow(Base):
    """States that a record may have left the scope of `member_id`, or of anyone when it is null."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "company_id", "revision"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    entity: Mapped[str] = mapped_column(String(64))
    record_id: Mapped[UUID]
    revision: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime] = mapped_column(default=get_now, index=True)


class IdempotentResponseRow(Base):
    __tablename__ = "idempotent_responses"

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    idempotency_key: Mapped[str] = mapped_column(
        VARCHAR(MAX_IDEMPOTENCY_KEY_LENGTH, charset="utf8mb4", collation="utf8mb4_bin"),
        primary_key=True,
    )
    operation: Mapped[str]
    status_code: Mapped[int]
    body: Mapped[str] = mapped_column(LONGTEXT)
    created_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
