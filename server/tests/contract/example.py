"""Valid requests whose ids are placeholders.

`$order` stands for a team's value of that name (see dataset.py), and `$new_order` for an unused id.
Dates are relative to the clock, so that the benchmarks can send the examples too.
"""

import json
from dataclasses import dataclass
from datetime import timedelta
from string import Template
from uuid import uuid4

from fieldround.core.clock import get_now
from fieldround.core.company_time import add_months

NOW = "${today}T12:00:00+05:30"
EARLIER_TODAY = "${today}T11:00:00+05:30"
TODAY = "$today"
TOMORROW = "$tomorrow"
MONTH = "$month"
NEW_ID_PREFIX = "new_"

TEAM_FILTER = {"from": "$thirty_days_ago", "to": TOMORROW, "memberId": "$rep"}
VISIT_FILTER = TEAM_FILTER | {"clientId": "$client", "visitId": "$visit"}


def build_date_values():
    today = get_now().date()
    return {
        "today": today,
        "tomorrow": today + timedelta(days=1),
        "last_sunday": today - timedelta(days=today.isoweekday()),
        "thirty_days_ago": today - timedelta(days=30),
        "month": today.replace(day=1),
        "next_month": add_months(today, 1),
    }


@dataclass(frozen=True)
class Example:
    # The key of `Team.account_ids` of the least privileged sender for whom the request succeeds.
    sender: str
    # The inputs by location: "path", "query" and "body".
    inputs: dict

    def list_placeholders(self):
        return Template(json.dumps(self.inputs)).get_identifiers()

    def render_inputs(self, values):
        new_ids = {n: uuid4() for n in self.list_placeholders() if n.startswith(NEW_ID_PREFIX)}
        template = Template(json.dumps(self.inputs))
        return json.loads(template.substitute(build_date_values() | new_ids | values))


def build_example(sender, path_id=None, **inputs):
    return Example(sender, {"path": {"id": path_id}} | inputs if path_id else inputs)
