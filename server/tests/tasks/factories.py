from datetime import UTC, datetime

from fieldround.tasks.models import TaskRow
from tests.factories import save_row

DUE = datetime(2026, 3, 2, 12, tzinfo=UTC)


def create_task(assignee, assigner, title="Collect the signed contract", due=DUE, **values):
    return save_row(
        TaskRow(
            company_id=assignee.company_id,
            assignee_id=assignee.id,
            assigner_id=assigner.id,
            title=title,
            due=due,
            **values,
        )
    )
