"""Totals and rankings over a selection of audits."""

from sqlalchemy import Select, distinct, func, select
from sqlalchemy.orm import Session, lazyload

from fieldround.audits.models import AuditLineRow, AuditRow
from fieldround.audits.schemas import AuditOverview, OutOfStockProduct, WeakOutlet
from fieldround.audits.scores import calculate_percentage
from fieldround.products.models import ProductRow

RANKING_SIZE = 20


def list_out_of_stock_products(
    session: Session, audits: Select[AuditRow]
) -> list[OutOfStockProduct]:
    """Group by id and use the catalog's name, so that a renamed product is one row."""
    out_of_stock_count = func.count(func.nullif(AuditLineRow.in_stock, True))
    counts = (
        audits.join(AuditRow.lines)
        .with_only_columns(
            AuditLineRow.product_id,
            out_of_stock_count.label("out_of_stock_count"),
            func.count().label("audit_count"),
        )
        .group_by(AuditLineRow.product_id)
        .subquery()
    )
    statement = (
        select(counts, ProductRow.name)
        .join(ProductRow, ProductRow.id == counts.c.product_id)
        .where(counts.c.out_of_stock_count > 0)
        .order_by(counts.c.out_of_stock_count.desc(), counts.c.audit_count, ProductRow.name)
        .limit(RANKING_SIZE)
    )
    return [OutOfStockProduct.model_validate(row) for row in session.execute(statement)]


def list_weakest_outlets(session: Session, audits: Select[AuditRow]) -> list[WeakOutlet]:
    """Rank each client's latest audit, so that a restocked outlet leaves the list."""
    recency = func.row_number().over(
        partition_by=AuditRow.client_id, order_by=(AuditRow.entered_at.desc(), AuditRow.id.desc())
    )
    numbered_audits = audits.with_only_columns(AuditRow.id, recency.label("recency")).subquery()
    statement = (
        select(AuditRow)
        .options(lazyload(AuditRow.lines))
        .join(numbered_audits, numbered_audits.c.id == AuditRow.id)
        .where(numbered_audits.c.recency == 1, AuditRow.in_stock_count < AuditRow.product_count)
        .order_by(
            AuditRow.in_stock_count / AuditRow.product_count,
            AuditRow.own_facings / func.greatest(AuditRow.category_facings, 1),
            AuditRow.client_name,
        )
        .limit(RANKING_SIZE)
    )
    return [WeakOutlet.model_validate(audit) for audit in session.scalars(statement)]


def build_overview(session: Session, audits: Select[AuditRow]) -> AuditOverview:
    totals = session.execute(
        audits.with_only_columns(
            func.count(AuditRow.id),
            func.count(distinct(AuditRow.client_id)),
            func.sum(AuditRow.in_stock_count),
            func.sum(AuditRow.product_count),
            func.sum(AuditRow.own_facings),
            func.sum(AuditRow.category_facings),
        )
    ).one()
    audit_count, outlet_count, in_stock_count, product_count, own_facings, category_facings = (
        int(total or 0) for total in totals
    )
    return AuditOverview(
        audit_count=audit_count,
        outlet_count=outlet_count,
        availability_pct=calculate_percentage(in_stock_count, product_count),
        share_of_shelf_pct=calculate_percentage(own_facings, category_facings),
        out_of_stock_products=list_out_of_stock_products(session, audits),
        weakest_outlets=list_weakest_outlets(session, audits),
    )
