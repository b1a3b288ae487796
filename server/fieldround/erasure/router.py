from typing import Annotated

from fastapi import APIRouter, Depends

from fieldround.accounts.hashing import verify_password
from fieldround.accounts.password_change import create_password_error
from fieldround.accounts.schemas import AccountErasure
from fieldround.companies.service import get_account_without_company
from fieldround.core.database import open_transaction
from fieldround.core.identity import load_identity
from fieldround.core.rate_limit import RateLimit, limit_address_rate
from fieldround.core.revisions import lock_company
from fieldround.core.routing import Call, create_context, parse_call
from fieldround.erasure import service

ERASURE_LIMIT = RateLimit("account-erasure", max_attempts=10)

router = APIRouter(tags=["accounts"])


@router.post("/me/erasure", status_code=204, dependencies=[Depends(limit_address_rate)])
def erase_own_account(call: Annotated[Call, Depends(parse_call)], body: AccountErasure) -> None:
    """Erase an account that has no company, or a company's only member with the company."""
    ERASURE_LIMIT.count_attempt(str(call.account_id))
    with open_transaction() as session:
        identity = load_identity(session, call.account_id, call.sign_in_id)
    # Slow by design, so it runs outside a transaction.
    if not verify_password(body.password, identity.account.password_hash):
        raise create_password_error("password")
    with open_transaction() as session:
        if identity.company is None:
            service.scrub_account(session, get_account_without_company(session, call.account_id))
        else:
            lock_company(session, identity.company.id)
            service.start_company_erasure(create_context(session, call))
