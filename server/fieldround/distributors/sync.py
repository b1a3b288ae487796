from collections.abc import Sequence

from sqlalchemy import Select, false, or_, select

from fieldround.clients.models import ClientRow
from fieldround.core.context import Context
from fieldround.core.records import select_in_scope
from fieldround.distributors.schemas import Supplier
from fieldround.distributors.stock import get_stock
from fieldround.sync.entity import SyncedEntity


class SupplierEntity(SyncedEntity[ClientRow, Supplier]):
    """A read-only view of the distributors of a rep's clients, which can be out of scope.

    A delivery thus sends one record to a phone, not each of the distributor's outlets.
    """

    def get_name(self) -> str:
        return "suppliers"

    def select_rows(self, context: Context) -> Select[ClientRow]:
        return self.select_changed_rows(context, since=0)

    def select_changed_rows(self, context: Context, since: int) -> Select[ClientRow]:
        """A changed outlet counts too, because it may be the rep's first of that distributor."""
        if context.is_manager:
            return select(ClientRow).where(false())
        outlets = select_in_scope(context, ClientRow)
        supplier_ids = outlets.with_only_columns(ClientRow.distributor_id).correlate(None)
        return select(ClientRow).where(
            ClientRow.company_id == context.company.id,
            ClientRow.id.in_(supplier_ids),
            or_(
                ClientRow.revision > since,
                ClientRow.id.in_(supplier_ids.where(ClientRow.revision > since)),
            ),
        )


def serialize_suppliers(context: Context, rows: Sequence[ClientRow]) -> list[Supplier]:
    return [
        Supplier(id=row.id, revision=row.revision, name=row.name, stock=get_stock(row))
        for row in rows
    ]


SUPPLIERS = SupplierEntity(ClientRow, serialize_suppliers)
