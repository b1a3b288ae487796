"""Who works at the demo company, where, and what their phone is doing today."""

import json
import os
from dataclasses import dataclass
from datetime import timedelta
from enum import Enum, auto
from pathlib import Path

ACCOUNTS_PATH = Path(__file__).parents[2] / "dev" / "demo-accounts.json"

COMPANY_NAME = "Harbor & Vine Distribution"
COMPANY_CURRENCY = "USD"
COMPANY_TIMEZONE = os.environ.get("DEMO_TIMEZONE", "America/New_York")


@dataclass(frozen=True)
class DemoTerritory:
    name: str
    lat: float
    lng: float
    manager_email: str


WILLIAMSBURG = DemoTerritory("Williamsburg", 40.709, -73.945, "daniel@example.com")
FORT_GREENE = DemoTerritory("Fort Greene", 40.684, -73.968, "daniel@example.com")
CROWN_HEIGHTS = DemoTerritory("Crown Heights", 40.666, -73.938, "daniel@example.com")
RIDGEWOOD = DemoTerritory("Ridgewood", 40.706, -73.905, "priya@example.com")
TERRITORIES = (WILLIAMSBURG, FORT_GREENE, CROWN_HEIGHTS, RIDGEWOOD)


class Presence(Enum):
    FRESH = auto()
    STALE = auto()
    OLD = auto()
    OFF_DUTY = auto()


# How far a checked-in rep's last ping lags behind the clock.
PING_DELAYS = {
    Presence.FRESH: timedelta(),
    Presence.STALE: timedelta(minutes=12),
    Presence.OLD: timedelta(minutes=50),
}


@dataclass(frozen=True)
class DemoRep:
    email: str
    territory: DemoTerritory
    presence: Presence


REPS = (
    # Amara is left to the person using the preview, who checks her in.
    DemoRep("amara@example.com", FORT_GREENE, Presence.OFF_DUTY),
    DemoRep("marcus@example.com", FORT_GREENE, Presence.FRESH),
    DemoRep("sofia@example.com", FORT_GREENE, Presence.STALE),
    DemoRep("wei@example.com", WILLIAMSBURG, Presence.FRESH),
    DemoRep("tanya@example.com", WILLIAMSBURG, Presence.FRESH),
    DemoRep("omar@example.com", WILLIAMSBURG, Presence.OFF_DUTY),
    DemoRep("lucia@example.com", CROWN_HEIGHTS, Presence.FRESH),
    DemoRep("jamal@example.com", CROWN_HEIGHTS, Presence.OLD),
    DemoRep("hannah@example.com", CROWN_HEIGHTS, Presence.FRESH),
    DemoRep("kenji@example.com", RIDGEWOOD, Presence.FRESH),
    DemoRep("nadia@example.com", RIDGEWOOD, Presence.STALE),
    DemoRep("ethan@example.com", RIDGEWOOD, Presence.OFF_DUTY),
)
ON_DUTY_REPS = tuple(rep for rep in REPS if rep.presence is not Presence.OFF_DUTY)


@dataclass(frozen=True)
class DemoAccount:
    name: str
    role: str
    email: str
    password: str


def read_accounts() -> list[DemoAccount]:
    entries = json.loads(ACCOUNTS_PATH.read_text(encoding="utf-8"))
    return [DemoAccount(**entry) for entry in entries]
