from datetime import timedelta

from dev.roster import REPS
from dev.seed.company import DemoCompany
from fieldround.accounts.hashing import hash_secret
from fieldround.companies.codes import generate_code
from fieldround.invitations.models import InvitationRow
from fieldround.invitations.service import CODE_LENGTH
from fieldround.members.models import Role

REMAINING_DAYS_BY_EMAIL = {"nadia.rahman@example.com": 5, "owen.price@example.com": -2}


def seed_invitations(demo: DemoCompany) -> None:
    """Add a valid and an expired invitation. Resending one mails a usable code."""
    colleague = demo.get_member(REPS[0])
    demo.session.add_all(
        InvitationRow(
            company_id=demo.company.id,
            email=email,
            role=Role.REP,
            territory_id=colleague.territory_id,
            manager_id=colleague.manager_id,
            code_hash=hash_secret(generate_code(CODE_LENGTH)),
            expires_at=demo.now + timedelta(days=remaining_days),
        )
        for email, remaining_days in REMAINING_DAYS_BY_EMAIL.items()
    )
