from collections import defaultdict
from datetime import timedelta
from decimal import Decimal
from random import Random
from uuid import UUID

from sqlalchemy import select

from dev.photos import create_photo, draw_receipt
from dev.roster import REPS
from dev.seed.company import DemoCompany
from fieldround.balances.ledger import refresh_ledger
from fieldround.clients.models import ClientRow, ClientStatus, ClientType
from fieldround.members.models import MemberRow
from fieldround.orders.models import OrderRow, OrderStatus
from fieldround.payments.models import PaymentMethod, PaymentRow, PaymentStatus
from fieldround.visits.models import VisitRow

DISTRIBUTOR_FACTOR = 6
OPENING_BALANCES = (0, 0, 0, 86, 140, 215, 380, 520)
CREDIT_LIMITS = (None, 1500, 2000, 2500, 4000)
PAYMENT_PROBABILITY = 0.55
METHOD_WEIGHTS = (55, 25, 20)
VOID_INTERVAL = 40
REFERENCE_PREFIXES = {PaymentMethod.CHEQUE: "00", PaymentMethod.TRANSFER: "ACH-"}


def set_account_terms(client: ClientRow, random: Random) -> None:
    factor = DISTRIBUTOR_FACTOR if client.type is ClientType.DISTRIBUTOR else 1
    credit_limit = random.choice(CREDIT_LIMITS)
    client.opening_balance = Decimal(random.choice(OPENING_BALANCES) * factor)
    client.credit_limit = Decimal(credit_limit * factor) if credit_limit else None


def choose_amount(balance: Decimal, random: Random) -> Decimal:
    """Settle the balance, or pay about half of it, or round it up, which leaves a credit."""
    amounts = (balance, (balance // 20 + 1) * 10, (balance // 50 + 1) * 50)
    return random.choices(amounts, (55, 40, 5))[0]


def build_payment(visit: VisitRow, amount: Decimal, random: Random) -> PaymentRow:
    assert visit.end_at is not None
    entered_at = visit.end_at - timedelta(minutes=6)
    [method] = random.choices(list(PaymentMethod), METHOD_WEIGHTS)
    prefix = REFERENCE_PREFIXES.get(method)
    return PaymentRow(
        company_id=visit.company_id,
        member_id=visit.member_id,
        entered_at=entered_at,
        received_at=entered_at,
        client_id=visit.client_id,
        client_name=visit.client.name,
        visit_id=visit.id,
        date=visit.planned_date,
        amount=amount,
        method=method,
        reference=f"{prefix}{random.randint(1000, 9999)}" if prefix else "",
    )


def void_payments(demo: DemoCompany, cheques: list[PaymentRow]) -> None:
    managers = {demo.get_member(rep).id: demo.get_manager(rep) for rep in REPS}
    for payment in cheques:
        payment.status, payment.void_reason = PaymentStatus.VOIDED, "The bank returned the cheque."
        payment.voided_by = managers[payment.member_id].id
        payment.voided_at = min(demo.now, payment.entered_at + timedelta(days=2))


def add_remittance_photo(demo: DemoCompany, payment: PaymentRow) -> None:
    lines = [(f"Ref. {payment.reference}", payment.amount)]
    image = draw_receipt("Remittance", payment.date.isoformat(), lines)
    member = demo.session.get_one(MemberRow, payment.member_id)
    payment.photo_url = create_photo(demo.session, member, image, attach_to=payment)


def seed_payments(demo: DemoCompany) -> None:
    """At about half of the completed visits, the client pays towards what it owed before."""
    session, random, company_id = demo.session, Random(11), demo.company.id
    clients = session.scalars(
        select(ClientRow)
        .filter_by(company_id=company_id, status=ClientStatus.APPROVED, archived=False)
        .order_by(ClientRow.name)
    ).all()
    balances: dict[UUID, Decimal] = defaultdict(Decimal)
    for client in clients:
        set_account_terms(client, random)
        balances[client.id] = client.opening_balance
    confirmed_orders = select(OrderRow.visit_id, OrderRow.total).filter_by(
        company_id=company_id, status=OrderStatus.CONFIRMED
    )
    totals_by_visit_id = dict(session.execute(confirmed_orders).all())
    visits = session.scalars(
        select(VisitRow)
        .where(VisitRow.company_id == company_id, VisitRow.end_at.is_not(None))
        .order_by(VisitRow.end_at)
    ).all()

    payments = []
    for visit in visits:
        balance = balances[visit.client_id]
        if balance > 0 and random.random() < PAYMENT_PROBABILITY:
            payments.append(build_payment(visit, choose_amount(balance, random), random))
            balance -= payments[-1].amount
        balances[visit.client_id] = balance + totals_by_visit_id.get(visit.id, 0)
    session.add_all(payments)
    session.flush()

    cheques = [payment for payment in payments if payment.method is PaymentMethod.CHEQUE]
    void_payments(demo, cheques[::VOID_INTERVAL])
    for payment in {cheque.member_id: cheque for cheque in cheques}.values():
        add_remittance_photo(demo, payment)
    for client_id in {visit.client_id for visit in visits}:
        refresh_ledger(session, client_id)
