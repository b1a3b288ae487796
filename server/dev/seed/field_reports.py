from random import Random
from uuid import uuid4

from sqlalchemy import select

from dev.photos import create_photo, draw_shelf
from dev.roster import REPS
from dev.seed.company import DemoCompany
from fieldround.field_reports.models import FieldReportRow, FieldReportType
from fieldround.visits.models import VisitRow, VisitStatus

VISITS_PER_REPORT = 33
# The type, the text and the number of photos.
REPORTS = (
    (
        FieldReportType.COMPETITOR,
        "Northfield has a two-for-one on cold brew and took the end of the aisle. The owner says "
        "it runs until the end of the month.",
        2,
    ),
    (FieldReportType.STOCK, "Sparkling water sold out on Saturday. The shelf is still empty.", 1),
    (
        FieldReportType.MARKET,
        "A gym opened next door, and people keep asking for protein bars and low-sugar drinks.",
        0,
    ),
    (FieldReportType.ISSUE, "Three cases arrived crushed. The owner is asking for a credit.", 1),
    (FieldReportType.MARKET, "Small packs sell much faster here since the school reopened.", 0),
    (FieldReportType.STOCK, "Oat bars expire in three weeks. About 40 are left in the back.", 0),
)


def seed_field_reports(demo: DemoCompany) -> None:
    """Reports are filed at the end of a visit. Only each rep's latest has photos."""
    random = Random(11)
    for rep_index, rep in enumerate(REPS):
        member = demo.get_member(rep)
        statement = select(VisitRow).filter_by(member_id=member.id, status=VisitStatus.COMPLETED)
        visits = demo.session.scalars(statement.order_by(VisitRow.end_at.desc())).all()
        for index, visit in enumerate(visits[rep_index::VISITS_PER_REPORT]):
            report_type, text, photo_count = REPORTS[(rep_index + index) % len(REPORTS)]
            report = FieldReportRow(
                id=uuid4(),
                company_id=demo.company.id,
                member_id=member.id,
                entered_at=visit.end_at,
                received_at=visit.end_at,
                date=visit.planned_date,
                type=report_type,
                text=text,
                client_id=visit.client_id,
                client_name=visit.client_name,
            )
            shelves = [
                draw_shelf(random.randrange(1000)) for _ in range(0 if index else photo_count)
            ]
            report.photo_urls = [
                create_photo(demo.session, member, shelf, attach_to=report) for shelf in shelves
            ]
            demo.session.add(report)
