from uuid import UUID

from fastapi import APIRouter, Depends

from fieldround.accounts.schemas import Me
from fieldround.accounts.service import describe_account
from fieldround.companies import service, settings
from fieldround.companies.currency import has_recorded_money
from fieldround.companies.schemas import (
    Company,
    CompanyCreate,
    CompanyJoin,
    CompanyUpdate,
    CurrencyStatus,
)
from fieldround.companies.sync import COMPANIES
from fieldround.core.database import open_transaction
from fieldround.core.rate_limit import RateLimit, limit_address_rate
from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.core.tokens import Claims

JOIN_LIMIT = RateLimit("join", max_attempts=10)

router = APIRouter(prefix="/companies", tags=["companies"])


@router.post("", status_code=201)
def create_company(claims: Claims, body: CompanyCreate) -> Me:
    with open_transaction() as session:
        service.create_company(session, claims.account_id, body)
        return describe_account(session, claims)


@router.post("/join", dependencies=[Depends(limit_address_rate)])
def join_company(claims: Claims, body: CompanyJoin) -> Me:
    JOIN_LIMIT.count_attempt(str(claims.account_id))
    with open_transaction() as session:
        service.join_company(session, claims.account_id, body.invite_code)
        return describe_account(session, claims)


@router.patch("/{id}")
@run_in_transaction
def update_company(context: WriteContext, id: UUID, body: CompanyUpdate) -> Company:
    return COMPANIES.serialize_row(context, settings.update_company(context, id, body))


@router.post("/{id}/invite-code")
@run_in_transaction
def replace_invite_code(context: WriteContext, id: UUID) -> Company:
    return COMPANIES.serialize_row(context, settings.replace_invite_code(context, id))


@router.get("/{id}/currency-status")
@run_in_transaction
def get_currency_status(context: ReadContext, id: UUID) -> CurrencyStatus:
    company = settings.get_administered_company(context, id)
    return CurrencyStatus(is_fixed=has_recorded_money(context.session, company.id))
