"""Moves the on-duty demo reps through the API at API_URL: `python -m dev.simulate_reps`."""

import logging
import os
import time
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from itertools import islice
from typing import Any
from uuid import uuid4

from httpx2 import Client, HTTPError

from dev.movement import build_ping, choose_check_in_time, generate_pings
from dev.roster import COMPANY_TIMEZONE, ON_DUTY_REPS, PING_DELAYS, DemoRep, read_accounts
from fieldround.attendance.schemas import AttendanceCreate
from fieldround.core.clock import get_now
from fieldround.core.company_time import get_business_date
from fieldround.tracking.schemas import MAX_BATCH_SIZE, LivePositionList, PingBatch, PingCreate

logger = logging.getLogger(__name__)

DEFAULT_API_URL = "http://127.0.0.1:8000"
UPDATE_INTERVAL_SECONDS = 10


@dataclass
class SimulatedPhone:
    """Reads its state from the server on each update, so it resumes after any interruption."""

    client: Client
    rep: DemoRep
    password: str
    access_token: str | None = None

    def send_update(self, now: datetime) -> None:
        if self.access_token is None:
            self.sign_in()
        self.check_in_once_a_day(now)
        self.send_pings(now)

    def sign_in(self) -> None:
        credentials = {"email": self.rep.email, "password": self.password}
        response = self.client.post("/auth/session", json=credentials)
        self.access_token = response.raise_for_status().json()["accessToken"]

    def send_request(self, method: str, path: str, **options: Any) -> Any:
        def send_once() -> Any:
            headers = {"Authorization": f"Bearer {self.access_token}"}
            return self.client.request(method, path, headers=headers, **options)

        response = send_once()
        if response.status_code == 401:
            self.sign_in()
            response = send_once()
        return response.raise_for_status().json()

    def check_in_once_a_day(self, now: datetime) -> None:
        """A rep whom someone checked out stays off duty until the next day."""
        today = get_business_date(now, COMPANY_TIMEZONE)
        if self.send_request("GET", "/attendance", params={"from": str(today)})["items"]:
            return
        position = build_ping(self.rep, choose_check_in_time(self.rep, now))
        body = AttendanceCreate(
            id=uuid4(),
            check_in_at=position.at,
            check_in_lat=position.lat,
            check_in_lng=position.lng,
            check_in_accuracy_m=position.accuracy_m,
        )
        self.send_request("POST", "/attendance", json=body.model_dump(mode="json"))

    def send_pings(self, now: datetime) -> None:
        positions = LivePositionList.model_validate(self.send_request("GET", "/live-positions"))
        for position in positions.items:
            demo_pings = generate_pings(self.rep, position.at, now - PING_DELAYS[self.rep.presence])
            pings = [
                PingCreate(attendance_id=position.attendance_id, **ping._asdict())
                for ping in islice(demo_pings, MAX_BATCH_SIZE)
            ]
            self.send_request("POST", "/pings", json=PingBatch(pings=pings).model_dump(mode="json"))


def create_phones(client: Client) -> list[SimulatedPhone]:
    passwords = {account.email: account.password for account in read_accounts()}
    return [SimulatedPhone(client, rep, passwords[rep.email]) for rep in ON_DUTY_REPS]


def main() -> None:
    client = Client(base_url=os.environ.get("API_URL", DEFAULT_API_URL), trust_env=False)
    phones = create_phones(client)
    previous_errors: set[str] = set()
    while True:
        errors = set()
        for phone in phones:
            try:
                phone.send_update(get_now())
            except HTTPError as error:
                errors.add(str(error))
        for message in errors - previous_errors:
            logger.warning(
                "Update failed, retrying every %d s: %s", UPDATE_INTERVAL_SECONDS, message
            )
        previous_errors = errors
        time.sleep(UPDATE_INTERVAL_SECONDS)


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        main()
