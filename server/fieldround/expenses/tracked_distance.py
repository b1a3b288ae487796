"""A claim stores its day's tracked distance, so that a list computes no trail."""

from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from fieldround.companies.models import CompanyRow
from fieldround.core.revisions import lock_company
from fieldround.expenses.models import ExpenseRow, ExpenseStatus
from fieldround.tracking.models import PingRow
from fieldround.tracking.trail_filter import build_segments, calculate_distance_km
from fieldround.tracking.trails import build_day_condition, load_pings

# Bounds how long one run holds the company's lock. The next run takes the rest.
MAX_REFRESH_COUNT = 200


def update_tracked_distance(session: Session, expense: ExpenseRow, timezone: str) -> None:
    has_distance = expense.distance_km is not None
    pings = load_pings(session, expense.member_id, expense.date, timezone) if has_distance else []
    expense.tracked_ping_count = len(pings)
    expense.tracked_distance_km = calculate_distance_km(build_segments(pings)) if pings else None


def list_outdated_claim_ids(session: Session, company: CompanyRow) -> list[UUID]:
    """List the undecided distance claims whose day has received pings since their last update."""
    claims = session.execute(
        select(ExpenseRow.date, ExpenseRow.id, ExpenseRow.member_id, ExpenseRow.tracked_ping_count)
        .filter_by(company_id=company.id, status=ExpenseStatus.SUBMITTED)
        .where(ExpenseRow.distance_km.is_not(None))
    ).all()
    member_ids_by_date: dict[date, set[UUID]] = defaultdict(set)
    for claim in claims:
        member_ids_by_date[claim.date].add(claim.member_id)
    ping_counts = {
        (member_id, day): ping_count
        for day, member_ids in member_ids_by_date.items()
        for member_id, ping_count in session.execute(
            select(PingRow.member_id, func.count())
            .where(PingRow.member_id.in_(member_ids), build_day_condition(day, company.timezone))
            .group_by(PingRow.member_id)
        )
    }
    return [
        claim.id
        for claim in claims
        if ping_counts.get((claim.member_id, claim.date), 0) > claim.tracked_ping_count
    ]


def refresh_tracked_distances(session: Session, company: CompanyRow) -> None:
    claim_ids = list_outdated_claim_ids(session, company)[:MAX_REFRESH_COUNT]
    if not claim_ids:
        return
    lock_company(session, company.id)
    statement = select(ExpenseRow).filter_by(status=ExpenseStatus.SUBMITTED)
    for expense in session.scalars(statement.where(ExpenseRow.id.in_(claim_ids))).all():
        update_tracked_distance(session, expense, company.timezone)
