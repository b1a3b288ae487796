from typing import Any

from sqlalchemy import Select, desc, func, select
from sqlalchemy.orm import Session

from fieldround.clients.models import ClientRow
from fieldround.orders.models import OrderRow
from fieldround.products.models import ProductRow
from fieldround.reports.filters import ReportScope
from fieldround.reports.schemas import Ranking, RankingEntry
from fieldround.rollups.models import DailyProductSaleRow
from fieldround.rollups.sources import IS_PLACED

RANKING_LENGTH = 5


def fetch_ranking(
    session: Session, totals: Select[Any, Any, Any], model: type[ClientRow | ProductRow]
) -> Ranking:
    """`totals` selects `id`, `value` and `count`. Names are joined to its top rows only."""
    top = totals.order_by(desc("value"), "id").limit(RANKING_LENGTH).subquery()
    statement = select(top, model.name).join(model, model.id == top.c.id)
    rows = session.execute(statement.order_by(top.c.value.desc(), top.c.id)).mappings()
    return Ranking(items=[RankingEntry(**row) for row in rows])


def rank_products(session: Session, scope: ReportScope) -> Ranking:
    totals = select(
        DailyProductSaleRow.product_id.label("id"),
        func.sum(DailyProductSaleRow.value).label("value"),
        func.sum(DailyProductSaleRow.qty).label("count"),
    ).where(*scope.build_conditions(DailyProductSaleRow))
    return fetch_ranking(session, totals.group_by(DailyProductSaleRow.product_id), ProductRow)


def rank_clients(session: Session, scope: ReportScope) -> Ranking:
    totals = select(
        OrderRow.client_id.label("id"),
        func.sum(OrderRow.total).label("value"),
        func.count().label("count"),
    ).where(IS_PLACED, *scope.build_conditions(OrderRow))
    return fetch_ranking(session, totals.group_by(OrderRow.client_id), ClientRow)
