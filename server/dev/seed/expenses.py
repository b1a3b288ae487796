from datetime import date, timedelta
from decimal import Decimal
from random import Random
from uuid import uuid4

from sqlalchemy import select

from dev.movement import get_midnight
from dev.photos import create_photo, draw_receipt
from dev.roster import REPS, DemoRep
from dev.seed.company import DemoCompany
from fieldround.attendance.models import AttendanceRow
from fieldround.companies.models import TravelMode
from fieldround.core.fields import round_money
from fieldround.expenses.models import ExpenseCategory, ExpenseRow, ExpenseStatus
from fieldround.expenses.tracked_distance import update_tracked_distance

MILEAGE_RATES = {"car": "0.4150", "motorbike": "0.2800", "bicycle": "0.1200"}
# Drawing a receipt is slow, so older expenses have none.
RECEIPT_DAYS = 5
ROUTE_NOTES = ("Morning loop and two call-backs", "Depot run and return", "Usual route")
# The merchant, the note, and the lowest and highest amount.
PURCHASES = {
    ExpenseCategory.FOOD: ("Atlantic Deli", "Lunch between visits", 9, 24),
    ExpenseCategory.OTHER: ("Court St Printing", "Price cards for the spring display", 12, 48),
    ExpenseCategory.LODGING: ("Harborview Inn", "One night, trade fair", 120, 190),
}
MILEAGE_REJECT_REASON = "The drive from home doesn't count. Claim from the first client."
PURCHASE_REJECT_REASON = "This is over the daily limit. Claim the allowed part only."


def build_expense(demo: DemoCompany, rep: DemoRep, day: date) -> ExpenseRow:
    entered_at = get_midnight(day) + timedelta(hours=18, minutes=REPS.index(rep) * 7)
    return ExpenseRow(
        id=uuid4(),
        company_id=demo.company.id,
        member_id=demo.get_member(rep).id,
        entered_at=entered_at,
        received_at=entered_at,
        submitted_at=entered_at,
        submit_received_at=entered_at,
        status=ExpenseStatus.SUBMITTED,
        date=day,
    )


def build_mileage_claim(demo: DemoCompany, rep: DemoRep, day: date, random: Random) -> ExpenseRow:
    """Every fourth rep claims about twice the tracked distance."""
    expense = build_expense(demo, rep, day)
    mode = TravelMode.MOTORBIKE if REPS.index(rep) % 3 == 1 else TravelMode.CAR
    expense.category, expense.mode = ExpenseCategory.TRAVEL, mode
    expense.note = random.choice(ROUTE_NOTES)
    expense.distance_km = Decimal(random.randint(18, 45))
    update_tracked_distance(demo.session, expense, demo.company.timezone)
    if expense.tracked_distance_km:
        factor = 2.1 if REPS.index(rep) % 4 == 1 else 1.02
        expense.distance_km = Decimal(round(expense.tracked_distance_km * factor) + 1)
    expense.amount = round_money(expense.distance_km * Decimal(MILEAGE_RATES[mode]))
    return expense


def build_purchase(demo: DemoCompany, rep: DemoRep, day: date, random: Random) -> ExpenseRow:
    expense = build_expense(demo, rep, day)
    expense.category = random.choices(list(PURCHASES), [12, 3, 1])[0]
    merchant, expense.note, lowest, highest = PURCHASES[expense.category]
    expense.amount = Decimal(random.randint(lowest * 10, highest * 10)) / 10
    if (demo.today - day).days <= RECEIPT_DAYS:
        tax = round_money(expense.amount * Decimal("0.08"))
        lines = [("Subtotal", expense.amount - tax), ("Sales tax", tax)]
        receipt = draw_receipt(merchant, f"{day:%b %d, %Y}", lines)
        member = demo.get_member(rep)
        expense.receipt_url = create_photo(demo.session, member, receipt, attach_to=expense)
    return expense


def decide_expense(
    demo: DemoCompany, rep: DemoRep, expense: ExpenseRow, reason: str | None
) -> None:
    expense.status = ExpenseStatus.REJECTED if reason else ExpenseStatus.APPROVED
    expense.reject_reason, expense.decision_by = reason, demo.get_manager(rep).id
    expense.decided_at = min(demo.now, expense.entered_at + timedelta(hours=16))


def build_rep_expenses(demo: DemoCompany, rep: DemoRep) -> list[ExpenseRow]:
    """The rep's latest expense awaits a decision, and each twelfth before it is rejected."""
    random = Random(f"expenses {rep.email}")
    statement = select(AttendanceRow.date).filter_by(member_id=demo.get_member(rep).id)
    *earlier_days, last_day = sorted(set(demo.session.scalars(statement)) - {demo.today})
    builders = (build_mileage_claim, build_purchase)
    decided = [random.choice(builders)(demo, rep, day, random) for day in earlier_days]
    for index, expense in enumerate(reversed(decided)):
        reason = MILEAGE_REJECT_REASON if expense.mode else PURCHASE_REJECT_REASON
        decide_expense(demo, rep, expense, reason if index % 12 == 1 else None)
    build_latest = build_purchase if REPS.index(rep) % 3 == 2 else build_mileage_claim
    return [*decided, build_latest(demo, rep, last_day, random)]


def seed_expenses(demo: DemoCompany) -> None:
    demo.company.mileage_rates = MILEAGE_RATES
    for rep in REPS:
        demo.session.add_all(build_rep_expenses(demo, rep))
    # Equal seeds make one purchase twice, which Approvals marks as a likely duplicate.
    day = demo.past_dates[-2]
    demo.session.add_all([build_purchase(demo, REPS[3], day, Random(1)) for _ in range(2)])
    draft = build_purchase(demo, REPS[0], demo.past_dates[-1], Random(2))
    draft.status, draft.submitted_at, draft.submit_received_at = ExpenseStatus.DRAFT, None, None
    demo.session.add(draft)
