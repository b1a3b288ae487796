from fastapi import APIRouter, Depends

from fieldround.accounts.schemas import Me
from fieldround.accounts.service import describe_account
from fieldround.companies import service
from fieldround.companies.schemas import CompanyCreate, CompanyJoin
from fieldround.core.database import open_transaction
from fieldround.core.rate_limit import RateLimit, limit_address_rate
from fieldround.core.tokens import Claims

JOIN_LIMIT = RateLimit("join", max_attempts=10)

router = APIRouter(prefix="/companies", tags=["companies"])


@router.post("", status_code=201)
def create_company(claims: Claims, body: CompanyCreate) -> Me:
    with open_transaction() as session:
        service.create_company(session, claims.account_id, body)
        return describe_account(session, claims.account_id)


@router.post("/join", dependencies=[Depends(limit_address_rate)])
def join_company(claims: Claims, body: CompanyJoin) -> Me:
    JOIN_LIMIT.count_attempt(str(claims.account_id))
    with open_transaction() as session:
        service.join_company(session, claims.account_id, body.invite_code)
        return describe_account(session, claims.account_id)
