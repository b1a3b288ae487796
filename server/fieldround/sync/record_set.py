"""The registry of synced entities. Each field of `RecordSet` registers one."""

from typing import Annotated, Any

from pydantic import ConfigDict, Field

from fieldround.attendance.schemas import Attendance
from fieldround.attendance.sync import ATTENDANCE
from fieldround.audits.schemas import Audit, AuditTemplate
from fieldround.audits.sync import AUDIT_TEMPLATES, AUDITS
from fieldround.clients.schemas import Client
from fieldround.clients.sync import CLIENTS
from fieldround.companies.schemas import Company
from fieldround.companies.sync import COMPANIES
from fieldround.core.schemas import Schema
from fieldround.deletion_requests.schemas import DeletionRequest
from fieldround.deletion_requests.sync import DELETION_REQUESTS
from fieldround.distributors.schemas import Supplier
from fieldround.distributors.sync import SUPPLIERS
from fieldround.expenses.schemas import Expense
from fieldround.expenses.sync import EXPENSES
from fieldround.field_reports.schemas import FieldReport
from fieldround.field_reports.sync import FIELD_REPORTS
from fieldround.invitations.schemas import Invitation
from fieldround.invitations.sync import INVITATIONS
from fieldround.members.schemas import Member
from fieldround.members.sync import MEMBERS
from fieldround.notifications.schemas import Notification
from fieldround.notifications.sync import NOTIFICATIONS
from fieldround.orders.schemas import Order
from fieldround.orders.sync import ORDERS
from fieldround.payments.schemas import Payment
from fieldround.payments.sync import PAYMENTS
from fieldround.products.schemas import Product
from fieldround.products.sync import PRODUCTS
from fieldround.schedules.schemas import Schedule
from fieldround.schedules.sync import SCHEDULES
from fieldround.stock_counts.schemas import StockCount
from fieldround.stock_counts.sync import STOCK_COUNTS
from fieldround.sync.entity import SyncedEntity
from fieldround.targets.schemas import Target
from fieldround.targets.sync import TARGETS
from fieldround.tasks.schemas import Task
from fieldround.tasks.sync import TASKS
from fieldround.territories.schemas import Territory
from fieldround.territories.sync import TERRITORIES
from fieldround.visits.schemas import Visit
from fieldround.visits.sync import VISITS

EMPTY: Any = Field(default_factory=list, exclude_if=lambda records: not records)


class RecordSet(Schema):
    """Records by entity name. An entity without records is absent."""

    model_config = ConfigDict(alias_generator=lambda name: name.replace("_", "-"))

    companies: Annotated[list[Company], COMPANIES] = EMPTY
    members: Annotated[list[Member], MEMBERS] = EMPTY
    territories: Annotated[list[Territory], TERRITORIES] = EMPTY
    invitations: Annotated[list[Invitation], INVITATIONS] = EMPTY
    deletion_requests: Annotated[list[DeletionRequest], DELETION_REQUESTS] = EMPTY
    attendance: Annotated[list[Attendance], ATTENDANCE] = EMPTY
    clients: Annotated[list[Client], CLIENTS] = EMPTY
    products: Annotated[list[Product], PRODUCTS] = EMPTY
    visits: Annotated[list[Visit], VISITS] = EMPTY
    schedules: Annotated[list[Schedule], SCHEDULES] = EMPTY
    orders: Annotated[list[Order], ORDERS] = EMPTY
    suppliers: Annotated[list[Supplier], SUPPLIERS] = EMPTY
    stock_counts: Annotated[list[StockCount], STOCK_COUNTS] = EMPTY
    payments: Annotated[list[Payment], PAYMENTS] = EMPTY
    audit_templates: Annotated[list[AuditTemplate], AUDIT_TEMPLATES] = EMPTY
    audits: Annotated[list[Audit], AUDITS] = EMPTY
    tasks: Annotated[list[Task], TASKS] = EMPTY
    notifications: Annotated[list[Notification], NOTIFICATIONS] = EMPTY
    expenses: Annotated[list[Expense], EXPENSES] = EMPTY
    field_reports: Annotated[list[FieldReport], FIELD_REPORTS] = EMPTY
    targets: Annotated[list[Target], TARGETS] = EMPTY


SYNCED_ENTITIES: dict[str, SyncedEntity[Any, Any]] = {
    entity.get_name(): entity
    for field in RecordSet.model_fields.values()
    for entity in field.metadata
    if isinstance(entity, SyncedEntity)
}
