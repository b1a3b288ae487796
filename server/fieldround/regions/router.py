from fastapi import APIRouter

from fieldround.core.clock import get_now
from fieldround.core.company_time import get_offset_minutes
from fieldround.regions import service
from fieldround.regions.schemas import Currency, Regions, Timezone

router = APIRouter(prefix="/regions", tags=["regions"])


@router.get("")
def list_regions() -> Regions:
    """The currencies and timezones that a company can choose from."""
    now = get_now()
    return Regions(
        currencies=[
            Currency(code=code, name=name)
            for code, name in service.get_currency_names(now.date()).items()
        ],
        timezones=[
            Timezone(name=name, offset_minutes=get_offset_minutes(now, name))
            for name in service.list_selectable_timezones()
        ],
    )
