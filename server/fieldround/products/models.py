from decimal import Decimal

from sqlalchemy import Index, Numeric, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from fieldround.core.limits import MAX_NAME_LENGTH
from fieldround.core.models import Record

MAX_SKU_LENGTH = 40
MAX_CATEGORY_LENGTH = 60


class ProductRow(Record):
    __tablename__ = "products"
    __table_args__ = (UniqueConstraint("company_id", "sku"), Index(None, "company_id", "name"))

    sku: Mapped[str] = mapped_column(String(MAX_SKU_LENGTH))
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    category: Mapped[str | None] = mapped_column(String(MAX_CATEGORY_LENGTH))
    unit_price: Mapped[Decimal]
    tax_pct: Mapped[Decimal] = mapped_column(Numeric(6, 3))
    # False: archived.
    active: Mapped[bool] = mapped_column(default=True)
