from datetime import timedelta

from dev.roster import REPS
from dev.seed.company import DemoCompany
from fieldround.deletion_requests.models import DeletionRequestRow, DeletionRequestStatus


def seed_deletion_requests(demo: DemoCompany) -> None:
    """Add a pending and a refused request."""
    demo.session.add_all(
        [
            DeletionRequestRow(
                company_id=demo.company.id,
                member_id=demo.get_member(REPS[-1]).id,
                status=DeletionRequestStatus.PENDING,
                reason="Friday is my last day. Please remove my location history and receipts.",
                entered_at=demo.now - timedelta(days=2),
            ),
            DeletionRequestRow(
                company_id=demo.company.id,
                member_id=demo.get_member(REPS[-2]).id,
                status=DeletionRequestStatus.REFUSED,
                reason="I am moving to an office role.",
                refusal_reason="Two expense claims are open. Ask again once they are paid.",
                entered_at=demo.now - timedelta(days=12),
                decided_at=demo.now - timedelta(days=11),
            ),
        ]
    )
