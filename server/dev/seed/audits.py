from collections.abc import Sequence
from datetime import timedelta
from random import Random
from uuid import uuid4

from sqlalchemy import select

from dev.photos import create_photo, draw_shelf
from dev.seed.company import DemoCompany
from fieldround.audits.client_summary import refresh_audit_summary
from fieldround.audits.models import AuditQuestionKind, AuditRow, AuditTemplateRow
from fieldround.audits.schemas import AuditAnswer, AuditLine, AuditQuestion, AuditUpdate
from fieldround.audits.service import build_audit_values
from fieldround.clients.models import ClientRow, ClientType
from fieldround.members.models import MemberRow
from fieldround.products.models import ProductRow
from fieldround.visits.models import VisitRow, VisitStatus

VISITS_PER_AUDIT = 3
AUDITS_WITH_PHOTOS_COUNT = 6
# One for each must-stock product.
OUT_OF_STOCK_RATES = (0.34, 0.04, 0.1, 0.05, 0.22, 0.08, 0.15, 0.03, 0.27, 0.06)
QUESTIONS = (
    ("Are our price tags in place?", AuditQuestionKind.YES_NO),
    ("Is this month's poster up?", AuditQuestionKind.YES_NO),
    ("The drinks cooler", AuditQuestionKind.PHOTO),
)


def build_line(product: ProductRow, out_of_stock_rate: float, random: Random) -> AuditLine:
    in_stock = random.random() > out_of_stock_rate
    return AuditLine(
        product_id=product.id,
        name=product.name,
        in_stock=in_stock,
        facings=random.randint(1, 4) if in_stock else 0,
        shelf_price=round(product.unit_price * random.randint(120, 135) / 100, 1),
    )


def build_answer(question: AuditQuestion, random: Random) -> AuditAnswer:
    is_yes = random.random() < 0.8 if question.kind is AuditQuestionKind.YES_NO else None
    return AuditAnswer(**dict(question), is_yes=is_yes, photo_url=None)


def build_audit(
    visit: VisitRow, products: Sequence[ProductRow], questions: Sequence[AuditQuestion]
) -> AuditRow:
    assert visit.start_at is not None
    random = Random(f"{visit.client_name} {visit.planned_date}")
    outlet_factor = Random(visit.client_name).uniform(0.3, 1.9)
    lines = [
        build_line(product, rate * outlet_factor, random)
        for product, rate in zip(products, OUT_OF_STOCK_RATES, strict=True)
    ]
    body = AuditUpdate(
        lines=lines,
        category_facings=sum(line.facings for line in lines) + random.randint(30, 80),
        answers=[build_answer(question, random) for question in questions],
        photo_urls=[],
    )
    entered_at = visit.start_at + timedelta(minutes=3)
    return AuditRow(
        id=uuid4(),
        company_id=visit.company_id,
        member_id=visit.member_id,
        entered_at=entered_at,
        received_at=entered_at,
        client_id=visit.client_id,
        client_name=visit.client_name,
        visit_id=visit.id,
        date=visit.planned_date,
        **build_audit_values(body),
    )


def add_photos(demo: DemoCompany, audit: AuditRow, index: int) -> None:
    member = demo.session.get_one(MemberRow, audit.member_id)
    shelf_url, cooler_url = (
        create_photo(demo.session, member, draw_shelf(index * 2 + offset), attach_to=audit)
        for offset in range(2)
    )
    audit.photo_urls = [shelf_url]
    audit.answers[-1]["photo_url"] = cooler_url


def seed_audits(demo: DemoCompany) -> None:
    """Retailers have a template. Only the latest audits have photos."""
    session, company_id = demo.session, demo.company.id
    catalog = session.scalars(
        select(ProductRow).filter_by(company_id=company_id, active=True).order_by("sku")
    ).all()
    products = catalog[: len(OUT_OF_STOCK_RATES)]
    questions = [AuditQuestion(id=uuid4(), text=text, kind=kind) for text, kind in QUESTIONS]
    template = AuditTemplateRow(
        company_id=company_id,
        client_type=ClientType.RETAILER,
        product_ids=[str(product.id) for product in products],
        questions=[question.model_dump(mode="json", by_alias=False) for question in questions],
    )
    visits = session.scalars(
        select(VisitRow)
        .filter_by(company_id=company_id, status=VisitStatus.COMPLETED)
        .join(ClientRow, ClientRow.id == VisitRow.client_id)
        .where(ClientRow.type == ClientType.RETAILER)
        .order_by(VisitRow.start_at.desc())
    ).all()
    audits = [build_audit(visit, products, questions) for visit in visits[::VISITS_PER_AUDIT]]
    for index, audit in enumerate(audits[:AUDITS_WITH_PHOTOS_COUNT]):
        add_photos(demo, audit, index)
    session.add_all([template, *audits])
    for client_id in {audit.client_id for audit in audits}:
        refresh_audit_summary(session, client_id)
