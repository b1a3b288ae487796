from uuid import UUID

from fieldround.balances.ledger import refresh_ledger
from fieldround.core.context import Context
from fieldround.core.errors import InvalidInputError
from fieldround.core.records import add_record, get_record
from fieldround.media.service import attach_photos
from fieldround.notifications.models import NotificationKind
from fieldround.notifications.service import notify_members
from fieldround.payments.models import PaymentMethod, PaymentRow, PaymentStatus
from fieldround.payments.schemas import PaymentCreate, PaymentVoid
from fieldround.visits.client_work import build_client_work_values


def create_payment(context: Context, body: PaymentCreate) -> PaymentRow:
    if body.method is not PaymentMethod.CASH and not body.reference:
        raise InvalidInputError.for_field("reference", f"Required when `method` is {body.method}")
    payment = PaymentRow(
        **build_client_work_values(context, body),
        amount=body.amount,
        method=body.method,
        reference=body.reference,
        photo_url=body.photo_url,
    )
    add_record(context, payment)
    attach_photos(context, payment, [payment.photo_url], field="photoUrl")
    refresh_ledger(context.session, payment.client_id)
    return payment


def void_payment(context: Context, payment_id: UUID, body: PaymentVoid) -> PaymentRow:
    context.require_manager()
    payment = get_record(context, PaymentRow, payment_id)
    if payment.status is PaymentStatus.VOIDED:
        return payment
    payment.status, payment.void_reason = PaymentStatus.VOIDED, body.reason
    payment.voided_by, payment.voided_at = context.member.id, context.entered_at
    refresh_ledger(context.session, payment.client_id)
    notify_members(
        context,
        [payment.member_id],
        NotificationKind.PAYMENT_VOIDED,
        record_id=payment.id,
        subject=payment.client_name,
        detail=body.reason,
        amount=payment.amount,
    )
    return payment
