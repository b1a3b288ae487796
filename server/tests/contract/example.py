"""Valid requests whose ids are placeholders.

`$order` stands for a team's value of that name (see dataset.py), and `$new_order` for an unused id.
"""

import json
from dataclasses import dataclass
from string import Template
from uuid import uuid4

NOW = "2026-03-10T12:00:00+05:30"
EARLIER_TODAY = "2026-03-10T11:00:00+05:30"
TODAY = "2026-03-10"
TOMORROW = "2026-03-11"
MONTH = "2026-03-01"
NEW_ID_PREFIX = "new_"

TEAM_FILTER = {"from": MONTH, "to": TOMORROW, "memberId": "$rep"}
VISIT_FILTER = TEAM_FILTER | {"clientId": "$client", "visitId": "$visit"}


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
        return json.loads(Template(json.dumps(self.inputs)).substitute(new_ids | values))


def build_example(sender, path_id=None, **inputs):
    return Example(sender, {"path": {"id": path_id}} | inputs if path_id else inputs)
