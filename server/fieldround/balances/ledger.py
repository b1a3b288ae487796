from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from fieldround.clients.models import ClientRow
from fieldround.clients.summary import Ledger, update_summary
from fieldround.core.fields import ZERO_MONEY
from fieldround.orders.models import OrderRow, OrderStatus
from fieldround.payments.models import PaymentRow, PaymentStatus


def refresh_ledger(session: Session, client_id: UUID) -> None:
    """Recompute from all the client's records, so that the order of arrival does not matter.

    Call it in the transaction that changes one of them. The client then gets that record's
    revision, which tells a phone whether its copy of the summary includes a payment.
    """
    order_total = session.scalars(
        select(func.coalesce(func.sum(OrderRow.total), ZERO_MONEY)).where(
            OrderRow.client_id == client_id, OrderRow.status == OrderStatus.CONFIRMED
        )
    ).one()
    payment_total, last_payment_date = session.execute(
        select(
            func.coalesce(func.sum(PaymentRow.amount), ZERO_MONEY), func.max(PaymentRow.date)
        ).where(PaymentRow.client_id == client_id, PaymentRow.status == PaymentStatus.RECORDED)
    ).one()
    ledger = Ledger(
        order_total=order_total, payment_total=payment_total, last_payment_date=last_payment_date
    )
    client = session.get_one(ClientRow, client_id)
    client.ledger_total = order_total - payment_total
    update_summary(client, ledger=ledger)
