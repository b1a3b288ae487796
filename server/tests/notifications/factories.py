from fieldround.notifications.models import NotificationKind, NotificationRow
from tests.factories import save_row


def create_notification(member, kind=NotificationKind.TASK_ASSIGNED, **values):
    return save_row(
        NotificationRow(company_id=member.company_id, member_id=member.id, kind=kind, **values)
    )
