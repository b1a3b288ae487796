from datetime import date

from fieldround.field_reports.models import FieldReportRow, FieldReportType
from tests.factories import save_row


def create_field_report(member, text="Prices went up", **values):
    defaults = {"type": FieldReportType.MARKET, "date": date(2026, 3, 2)}
    return save_row(
        FieldReportRow(
            company_id=member.company_id, member_id=member.id, text=text, **(defaults | values)
        )
    )
