from textwrap import wrap

from fieldround.core.context import Context
from fieldround.core.mail import Mail
from fieldround.invitations.models import InvitationRow
from fieldround.members.models import Role

LIFETIME_DAYS = 7
ROLE_PHRASES = {Role.REP: "a sales rep", Role.MANAGER: "a manager", Role.ADMIN: "an admin"}


def build_invitation_mail(context: Context, invitation: InvitationRow, code: str) -> Mail:
    # A mail header cannot hold a line break.
    company_name = " ".join(context.company.name.split())
    return Mail(
        to=invitation.email,
        subject=f"Join {company_name} on Fieldround",
        body=(
            f"{context.member.name} has invited you to join {company_name} "
            f"as {ROLE_PHRASES[invitation.role]}.\n\n"
            f"Your code is {'-'.join(wrap(code, 4))}\n\n"
            'Open the Fieldround app, create an account, choose "Join a company" and enter the '
            f"code. It works once, for {LIFETIME_DAYS} days, so keep it to yourself.\n\n"
            "If you weren't expecting this, ignore this email.\n"
        ),
    )
