from collections.abc import Sequence

from fieldround.companies.models import CompanyRow
from fieldround.companies.schemas import Company
from fieldround.companies.serializers import serialize_company
from fieldround.core.context import Context
from fieldround.sync.entity import SyncedEntity


def serialize_companies(context: Context, rows: Sequence[CompanyRow]) -> list[Company]:
    return [serialize_company(row, viewer=context.member) for row in rows]


COMPANIES = SyncedEntity(CompanyRow, serialize_companies)
