from uuid import uuid4

from fieldround.audits.client_summary import refresh_audit_summary
from fieldround.audits.models import AuditRow
from fieldround.audits.schemas import AuditUpdate
from fieldround.audits.service import build_audit_values
from fieldround.core.database import open_transaction
from tests.factories import build_client_work_values

DEFAULT_ENTERED_AT = "2026-03-02T10:00:00+05:30"


def build_audit_line(product, facings=1, **values):
    """Return a request body's line, out of stock if `facings` is 0. `values` are camelCase."""
    return {
        "productId": str(product.id),
        "name": product.name,
        "inStock": facings != 0,
        "facings": facings,
        "shelfPrice": None,
    } | values


def build_question(text="Is the poster up?", kind="yesNo"):
    return {"id": str(uuid4()), "text": text, "kind": kind}


def build_answer(question, **values):
    return question | {"isYes": None, "photoUrl": None} | values


def build_audit_content(lines, **values):
    return {"lines": lines, "categoryFacings": 48, "answers": [], "photoUrls": []} | values


def create_audit(member, outlet, lines, entered_at=DEFAULT_ENTERED_AT, **values):
    """`outlet` is a `ClientRow`, `entered_at` is ISO 8601, and `values` are camelCase."""
    work_values = build_client_work_values(member, outlet, entered_at)
    body = AuditUpdate.model_validate(build_audit_content(lines, **values))
    with open_transaction() as session:
        audit = AuditRow(**work_values, **build_audit_values(body))
        session.add(audit)
        refresh_audit_summary(session, outlet.id)
    return audit
