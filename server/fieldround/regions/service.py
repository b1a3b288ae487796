from datetime import date
from functools import cache, lru_cache
from importlib.resources import files

from babel.core import get_global
from babel.numbers import get_currency_name, get_territory_currencies


@lru_cache(maxsize=1)
def get_currency_names(today: date) -> dict[str, str]:
    """Return the English name of each currency that is legal tender on `today`, by ISO code."""
    codes = {
        code
        for territory in get_global("territory_currencies")
        for code in get_territory_currencies(territory, today)
    }
    return {code: get_currency_name(code, locale="en") for code in sorted(codes)}


@cache
def list_selectable_timezones() -> list[str]:
    """Return each country's zones under their current names, and UTC."""
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines()
    return sorted(["UTC", *(line.split("\t")[2] for line in lines if not line.startswith("#"))])


@cache
def get_known_timezones() -> frozenset[str]:
    """Return all IANA names, with legacy aliases that phones report, such as Asia/Calcutta."""
    return frozenset(files("tzdata").joinpath("zones").read_text("utf-8").split())
