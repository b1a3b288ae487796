"""What an admin can change about the company."""

from uuid import UUID

from fieldround.companies.codes import generate_code
from fieldround.companies.currency import has_recorded_money
from fieldround.companies.models import INVITE_CODE_LENGTH, CompanyRow
from fieldround.companies.schemas import CompanyUpdate
from fieldround.core.conflicts import apply_changes
from fieldround.core.context import Context
from fieldround.core.errors import InvalidInputError
from fieldround.core.records import get_record


def get_administered_company(context: Context, company_id: UUID) -> CompanyRow:
    company = get_record(context, CompanyRow, company_id)
    context.require_admin()
    return company


def update_company(context: Context, company_id: UUID, body: CompanyUpdate) -> CompanyRow:
    company = get_administered_company(context, company_id)
    changes = body.get_changes()
    is_currency_changed = changes.get("currency", company.currency) != company.currency
    if is_currency_changed and has_recorded_money(context.session, company.id):
        raise InvalidInputError.for_field(
            "currency", "Cannot change after money has been recorded", code="currency_fixed"
        )
    if "mileage_rates" in changes:
        changes["mileage_rates"] = {
            rate.mode.value: f"{rate.rate_per_km:.4f}" for rate in body.mileage_rates
        }
    apply_changes(context, company, changes)
    return company


def replace_invite_code(context: Context, company_id: UUID) -> CompanyRow:
    company = get_administered_company(context, company_id)
    company.invite_code = generate_code(INVITE_CODE_LENGTH)
    return company
