from datetime import UTC, date, datetime
from decimal import Decimal
from functools import partial

import pytest
from sqlalchemy import delete, select

from fieldround.core.database import open_transaction
from fieldround.orders.models import OrderStatus
from fieldround.rollups.models import CompanyDailyTotalRow, DailyProductSaleRow, DailyTotalRow
from fieldround.rollups.selection import Selection
from fieldround.rollups.service import recompute_rollups
from fieldround.visits.models import VisitRow, VisitStatus
from tests.clients.factories import create_client
from tests.expenses.factories import create_expense
from tests.expenses.support import post_expense
from tests.factories import delete_row, update_row
from tests.helpers import run_concurrently
from tests.orders.factories import build_line, create_order
from tests.products.factories import create_product
from tests.tasks.factories import create_task
from tests.visits.factories import create_visit

DAY = date(2026, 3, 2)
NEXT_DAY = date(2026, 3, 3)


@pytest.fixture
def outlet(company):
    return create_client(company)


@pytest.fixture
def lines(company):
    return [build_line(create_product(company), 2)]


def load_column(column):
    statement = select(column.class_.member_id, column.class_.date, column)
    with open_transaction() as session:
        return {(member_id, day): value for member_id, day, value in session.execute(statement)}


def test_a_moved_visit_leaves_its_previous_member_and_date(rep, other_rep, outlet):
    update_row(create_visit(rep, outlet), member_id=other_rep.id, planned_date=NEXT_DAY)

    assert load_column(DailyTotalRow.visits_planned) == {(other_rep.id, NEXT_DAY): 1}


def test_a_write_keeps_the_figures_of_other_entities(rep, outlet):
    create_expense(rep, "12.50")
    create_visit(rep, outlet)

    assert load_column(DailyTotalRow.expenses_food) == {(rep.id, DAY): Decimal("12.50")}


def test_deleting_the_last_record_of_a_day_deletes_its_row(rep):
    delete_row(create_expense(rep))

    assert load_column(DailyTotalRow.expenses_food) == {}


def test_an_order_of_the_next_day_counts_for_the_day_of_its_visit(rep, outlet, lines):
    visit = create_visit(rep, outlet, status=VisitStatus.COMPLETED)
    create_order(rep, outlet, lines, ordered_at="2026-03-03T09:00:00+05:30", visit_id=visit.id)

    totals = load_column(DailyTotalRow.visits_with_order)

    assert totals == {(rep.id, DAY): 1, (rep.id, NEXT_DAY): 0}


def test_a_cancelled_order_leaves_the_product_sales(rep, outlet, lines):
    create_order(rep, outlet, lines)
    update_row(create_order(rep, outlet, lines), status=OrderStatus.CANCELLED)

    assert load_column(DailyProductSaleRow.qty) == {(rep.id, DAY): 2}


def test_a_timezone_change_moves_a_task_to_its_new_due_date(company, rep, manager):
    create_task(rep, manager, due=datetime(2026, 3, 2, 20, tzinfo=UTC))
    assert load_column(DailyTotalRow.tasks_due) == {(rep.id, NEXT_DAY): 1}

    update_row(company, timezone="Europe/Paris")

    assert load_column(DailyTotalRow.tasks_due) == {(rep.id, DAY): 1}


def test_recompute_rollups_follows_a_bulk_statement(company, rep, other_rep, outlet):
    create_visit(rep, outlet)
    create_visit(other_rep, outlet)

    with open_transaction() as session:
        session.execute(delete(VisitRow).where(VisitRow.member_id == rep.id))
        recompute_rollups(session, Selection(company.id, [rep.id]))

    assert load_column(DailyTotalRow.visits_planned) == {(other_rep.id, DAY): 1}


def test_concurrent_writes_all_reach_the_company_total(client, rep, other_rep):
    run_concurrently(*(partial(post_expense, client, member) for member in [rep, other_rep] * 4))

    with open_transaction() as session:
        assert session.scalars(select(CompanyDailyTotalRow.expenses_food)).all() == [100]
