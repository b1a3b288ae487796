from decimal import Decimal
from uuid import UUID

from fieldround.clients.models import ClientRow, ClientStatus, ClientType
from fieldround.clients.schemas import ClientUpdate
from fieldround.core.context import Context
from fieldround.core.fields import ZERO_MONEY
from fieldround.core.records import select_in_scope
from fieldround.imports.cells import (
    create_option_parser,
    parse_boolean,
    parse_coordinate,
    parse_identifier,
    parse_money,
)
from fieldround.imports.columns import ImportColumn, ImportKind, OnBlank, Reference, Values
from fieldround.territories.models import TerritoryRow

parse_client_type = create_option_parser(
    {client_type.value: client_type for client_type in ClientType},
    dict.fromkeys(["retail", "shop", "store", "outlet"], ClientType.RETAILER)
    | dict.fromkeys(["wholesale", "wholesaler"], ClientType.DISTRIBUTOR),
)


def load_territory_names(context: Context) -> dict[UUID, str]:
    territories = context.session.scalars(select_in_scope(context, TerritoryRow))
    return {territory.id: territory.name for territory in territories}


def build_territory(territory_id: UUID, name: str) -> TerritoryRow:
    return TerritoryRow(id=territory_id, name=name)


def load_distributor_names(context: Context) -> dict[UUID, str]:
    statement = select_in_scope(context, ClientRow).filter_by(type=ClientType.DISTRIBUTOR)
    return {distributor.id: distributor.name for distributor in context.session.scalars(statement)}


def is_distributor(values: Values) -> bool:
    return values.get("type") is ClientType.DISTRIBUTOR


def approve_restored_client(stored_values: Values, changes: Values) -> Values:
    is_restored = changes.get("archived") is False
    is_rejected = stored_values["status"] is ClientStatus.REJECTED
    return {"status": ClientStatus.APPROVED} if is_restored and is_rejected else {}


CLIENT_COLUMNS = (
    ImportColumn(
        "name",
        "Name",
        aliases=("client name", "customer name", "outlet name", "client", "customer", "outlet"),
        example="Example Market",
        is_required=True,
    ),
    ImportColumn(
        "code",
        "Code",
        parse_identifier,
        aliases=("client code", "customer code", "outlet code", "customer id", "account number"),
        example="C-001",
        on_blank=OnBlank.KEEP,
    ),
    ImportColumn(
        "type",
        "Type",
        parse_client_type,
        aliases=("client type", "customer type", "outlet type"),
        example=ClientType.RETAILER,
        default=ClientType.RETAILER,
        on_blank=OnBlank.KEEP,
    ),
    ImportColumn(
        "address",
        "Address",
        aliases=("full address", "street address", "street"),
        example="12 High Street",
        default="",
    ),
    ImportColumn(
        "territory_id",
        "Territory",
        aliases=("territory name", "area", "zone", "region"),
        example="North",
        reference=Reference(load_territory_names, build_territory),
    ),
    ImportColumn(
        "distributor_id",
        "Distributor",
        aliases=("distributor name", "supplying distributor", "supplied by", "supplier"),
        reference=Reference(load_distributor_names, is_target=is_distributor),
    ),
    ImportColumn(
        "contact_name", "Contact", aliases=("contact name", "contact person"), example="Sam Lee"
    ),
    ImportColumn(
        "phone",
        "Phone",
        parse_identifier,
        aliases=("phone number", "phone no", "mobile", "mobile number", "telephone", "tel"),
        example="020 7946 0123",
    ),
    ImportColumn(
        "lat", "Latitude", parse_coordinate, ("lat",), example=51.5072, on_blank=OnBlank.KEEP
    ),
    ImportColumn(
        "lng",
        "Longitude",
        parse_coordinate,
        aliases=("lng", "lon", "long"),
        example=-0.1276,
        on_blank=OnBlank.KEEP,
    ),
    ImportColumn(
        "opening_balance",
        "Opening balance",
        parse_money,
        aliases=("starting balance", "balance brought forward"),
        example=Decimal("250.00"),
        default=ZERO_MONEY,
        on_blank=OnBlank.KEEP,
    ),
    ImportColumn("credit_limit", "Credit limit", parse_money, example=Decimal("1500.00")),
    ImportColumn(
        "archived", "Archived", parse_boolean, example=False, default=False, on_blank=OnBlank.KEEP
    ),
)

CLIENT_IMPORT = ImportKind(
    model=ClientRow,
    schema=ClientUpdate,
    columns=CLIENT_COLUMNS,
    key_attribute="code",
    name_attributes=("name", "address"),
    derive_changes=approve_restored_client,
    derived_defaults={"status": ClientStatus.APPROVED},
)
