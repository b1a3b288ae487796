from uuid import UUID

from sqlalchemy import select

from fieldround.core.context import Context
from fieldround.members.models import MemberRow, Role


def list_admin_ids(context: Context) -> list[UUID]:
    """Return the active admins of the caller's company."""
    statement = select(MemberRow.id).filter_by(
        company_id=context.company.id, role=Role.ADMIN, active=True
    )
    return list(context.session.scalars(statement))


def is_only_admin(context: Context, member: MemberRow) -> bool:
    return member.role is Role.ADMIN and list_admin_ids(context) == [member.id]
