from uuid import UUID

from sqlalchemy import exists, select

from fieldround.clients.models import ClientRow
from fieldround.core.conflicts import apply_changes
from fieldround.core.context import Context
from fieldround.core.errors import ConflictError
from fieldround.core.records import add_record, check_unique_value, get_record
from fieldround.invitations.models import InvitationRow
from fieldround.members.models import MemberRow
from fieldround.territories.models import TerritoryRow
from fieldround.territories.schemas import TerritoryCreate, TerritoryUpdate

REFERENCING_COLUMNS = (MemberRow.territory_id, ClientRow.territory_id, InvitationRow.territory_id)


def create_territory(context: Context, body: TerritoryCreate) -> TerritoryRow:
    context.require_admin()
    territory = TerritoryRow(id=body.id, name=body.name)
    check_unique_value(context, territory, TerritoryRow.name, body.name, "territory_name_taken")
    return add_record(context, territory)


def rename_territory(context: Context, territory_id: UUID, body: TerritoryUpdate) -> TerritoryRow:
    territory = get_record(context, TerritoryRow, territory_id)
    context.require_admin()
    check_unique_value(context, territory, TerritoryRow.name, body.name, "territory_name_taken")
    apply_changes(context, territory, body.get_changes())
    return territory


def delete_territory(context: Context, territory_id: UUID) -> None:
    territory = get_record(context, TerritoryRow, territory_id)
    context.require_admin()
    for column in REFERENCING_COLUMNS:
        if context.session.scalar(select(exists().where(column == territory.id))):
            message = "A member, client or invitation has this territory."
            raise ConflictError("territory_in_use", message)
    context.session.delete(territory)
