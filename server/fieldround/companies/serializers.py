from fieldround.companies.models import CompanyRow, TravelMode
from fieldround.companies.schemas import Company, MileageRate, UtcOffset
from fieldround.core.clock import get_now
from fieldround.core.company_time import list_utc_offsets
from fieldround.members.models import MemberRow, Role


def serialize_company(company: CompanyRow, *, viewer: MemberRow) -> Company:
    offsets = list_utc_offsets(company.timezone, get_now().date().replace(day=1))
    return Company(
        id=company.id,
        revision=company.revision,
        name=company.name,
        currency=company.currency,
        timezone=company.timezone,
        invite_code=None if viewer.role is Role.REP else company.invite_code,
        mileage_rates=[
            MileageRate(mode=mode, rate_per_km=rate)
            for mode in TravelMode
            if (rate := company.get_mileage_rate(mode)) is not None
        ],
        created_at=company.received_at,
        utc_offsets=[
            UtcOffset(starts_at=starts_at, offset_minutes=offset_minutes)
            for starts_at, offset_minutes in offsets
        ],
    )
