from fieldround.core.context import Context
from fieldround.notifications.models import NotificationKind
from fieldround.notifications.recipients import list_approver_ids
from fieldround.notifications.service import notify_members
from fieldround.orders.models import OrderRow, OrderStatus

KINDS_BY_STATUS = {
    OrderStatus.SUBMITTED: NotificationKind.ORDER_SUBMITTED,
    OrderStatus.CONFIRMED: NotificationKind.ORDER_CONFIRMED,
    OrderStatus.CANCELLED: NotificationKind.ORDER_CANCELLED,
}


def notify_order_status(context: Context, order: OrderRow) -> None:
    """Report a submission to the approvers, and a decision to the order's owner."""
    notify_members(
        context,
        [order.member_id] if order.decision_by else list_approver_ids(context),
        KINDS_BY_STATUS[order.status],
        record_id=order.id,
        subject=order.client_name,
        detail=order.cancel_reason,
        amount=order.total,
    )
