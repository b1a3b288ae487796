"""Random writes through the API. Each has an entry time in the past, so all of them sync late."""

from collections import Counter, defaultdict
from uuid import uuid4

from tests.attendance.support import build_instant, end_day
from tests.audits.factories import build_audit_content, build_audit_line
from tests.helpers import build_headers
from tests.orders.factories import build_line

DAYS = ["2026-03-01", "2026-03-02", "2026-03-03", "2026-03-04"]
POSITION = {"lat": 40.7, "lng": -73.95, "accuracyM": 10}


class RandomActivity:
    """The server may refuse a write. `success_counts` shows which kinds took effect."""

    def __init__(self, random, client, company, admin, reps, outlets, products):
        self.random, self.client, self.company, self.admin = random, client, company, admin
        self.reps, self.outlets, self.products = reps, outlets, products
        # By entity: (the member who had the record when it was created, the record).
        self.records = defaultdict(list)
        self.success_counts = Counter()

    def send_request(self, name, member, method, path, body, changed_at=None):
        headers = build_headers(member, changed_at=changed_at)
        response = self.client.request(method, path, json=body, headers=headers)
        assert response.status_code < 500, response.text
        self.success_counts[name] += response.is_success
        return response.json() if response.is_success else None

    def create_record(self, entity, author, owner, body, changed_at):
        body = {"id": str(uuid4()), **body}
        record = self.send_request(
            f"create {entity}", author, "POST", f"/{entity}", body, changed_at
        )
        if record:
            self.records[entity].append((owner, record))
        return record

    def update_record(self, name, member, entity, record, body, changed_at=None):
        return self.send_request(
            name, member, "PATCH", f"/{entity}/{record['id']}", body, changed_at
        )

    def choose_instant(self, day=None, hours=range(24)):
        hour, minute, second = (self.random.choice(item) for item in (hours, range(60), range(60)))
        return build_instant(f"{hour:02}:{minute:02}:{second:02}", day or self.random.choice(DAYS))

    def choose_record(self, entity):
        return self.random.choice(self.records[entity])

    def choose_amount(self):
        return f"{self.random.randint(1, 500)}.{self.random.randint(0, 99):02}"

    def record_session(self, rep=None, day=None):
        rep, day = rep or self.random.choice(self.reps), day or self.random.choice(DAYS)
        check_in_at = self.choose_instant(day, range(9))
        body = {"checkInAt": check_in_at, "checkInLat": 40.7, "checkInLng": -73.95}
        session = self.create_record("attendance", rep, rep, body, check_in_at)
        if session and self.random.random() < 0.8:
            body = {"checkOutAt": self.choose_instant(day, range(14, 23))}
            self.update_record("check out", rep, "attendance", session, body, body["checkOutAt"])

    def correct_session(self):
        _, session = self.choose_record("attendance")
        day = self.random.choice([session["date"], self.random.choice(DAYS)])
        body = {
            "checkInAt": self.choose_instant(day, range(9)),
            "checkOutAt": self.choose_instant(day, range(14, 23)),
            "correctionNote": "Phone died",
        }
        self.update_record("correct session", self.admin, "attendance", session, body)

    def plan_visit(self):
        rep = self.random.choice(self.reps)
        body = {
            "memberId": str(rep.id),
            "clientId": str(self.random.choice(self.outlets).id),
            "plannedDate": self.random.choice(DAYS),
        }
        self.create_record("visits", self.admin, rep, body, build_instant("00:00", DAYS[0]))

    def complete_visit(self):
        """After a reassignment, the former owner's work becomes an unplanned visit."""
        rep, visit = self.choose_record("visits")
        day = visit["plannedDate"]
        self.record_session(rep, day)
        start = {"at": self.choose_instant(day, range(10, 12)), **POSITION}
        visit = self.update_record("start", rep, "visits", visit, {"start": start}, start["at"])
        if visit:
            body = {"endAt": self.choose_instant(day, [12]), "outcome": "ordered"}
            self.send_request("end", rep, "POST", f"/visits/{visit['id']}/end", body, body["endAt"])
            if self.random.random() < 0.7:
                self.take_order(rep, visit)

    def change_visit(self):
        name, body = self.random.choice(
            [
                ("cancel visit", {"status": "cancelled"}),
                ("restore visit", {"status": "planned"}),
                ("move visit", {"plannedDate": self.random.choice(DAYS)}),
                ("reassign visit", {"memberId": str(self.random.choice(self.reps).id)}),
            ]
        )
        _, visit = self.choose_record("visits")
        self.update_record(name, self.admin, "visits", visit, body, build_instant("00:01", DAYS[0]))

    def take_order(self, rep=None, visit=None):
        rep = rep or self.random.choice(self.reps)
        products = self.random.sample(self.products, self.random.randint(1, 3))
        body = {
            "clientId": visit["clientId"] if visit else str(self.random.choice(self.outlets).id),
            "visitId": visit and visit["id"],
            "status": self.random.choice(["draft", "submitted", "submitted"]),
            "lines": [
                build_line(p, self.random.randint(1, 9), discountPct="7.5") for p in products
            ],
        }
        self.create_record("orders", rep, rep, body, self.choose_instant())

    def submit_order(self):
        rep, order = self.choose_record("orders")
        body = {"status": "submitted"}
        self.update_record("submit order", rep, "orders", order, body, self.choose_instant())

    def review_order(self):
        status = self.random.choice(["confirmed", "cancelled"])
        body = {"orderIds": [self.choose_record("orders")[1]["id"]], "status": status}
        self.send_request(status, self.admin, "POST", "/orders/review", body | {"reason": "Stock"})

    def collect_payment(self):
        rep, outlet = self.random.choice(self.reps), self.random.choice(self.outlets)
        body = {"clientId": str(outlet.id), "amount": self.choose_amount(), "method": "cash"}
        self.create_record("payments", rep, rep, body, self.choose_instant())

    def void_payment(self):
        path = f"/payments/{self.choose_record('payments')[1]['id']}/void"
        self.send_request("void payment", self.admin, "POST", path, {"reason": "Counted twice"})

    def audit_shelf(self):
        rep, outlet = self.random.choice(self.reps), self.random.choice(self.outlets)
        lines = [build_audit_line(product, self.random.randrange(3)) for product in self.products]
        body = {"clientId": str(outlet.id), **build_audit_content(lines)}
        self.create_record("audits", rep, rep, body, self.choose_instant())

    def build_expense_fields(self):
        return {
            "category": self.random.choice(["travel", "food", "lodging", "other"]),
            "mode": "car",
            "amount": self.choose_amount(),
            "date": self.random.choice(DAYS),
        }

    def claim_expense(self):
        rep, status = self.random.choice(self.reps), self.random.choice(["draft", "submitted"])
        body = self.build_expense_fields() | {"status": status}
        self.create_record("expenses", rep, rep, body, self.choose_instant(DAYS[-1]))

    def edit_expense(self):
        rep, expense = self.choose_record("expenses")
        body = self.build_expense_fields() | {"status": "submitted"}
        changed_at = build_instant("09:00", "2026-03-05")
        expense |= (
            self.update_record("edit expense", rep, "expenses", expense, body, changed_at) or {}
        )

    def review_expense(self):
        _, expense = self.choose_record("expenses")
        status = self.random.choice(["approved", "rejected"])
        body = {"expenses": [expense], "status": status, "reason": "No receipt"}
        self.send_request(status, self.admin, "POST", "/expenses/review", body)

    def assign_task(self):
        rep = self.random.choice(self.reps)
        body = {"title": "Collect", "assigneeId": str(rep.id), "due": self.choose_instant()}
        self.create_record("tasks", self.admin, rep, body, None)

    def change_task(self):
        name, body = self.random.choice(
            [
                ("finish task", {"status": "done"}),
                ("cancel task", {"status": "cancelled"}),
                ("move task", {"due": self.choose_instant()}),
                ("reassign task", {"assigneeId": str(self.random.choice(self.reps).id)}),
            ]
        )
        self.update_record(name, self.admin, "tasks", self.choose_record("tasks")[1], body)

    def run_day_end(self):
        end_day(self.company, day=self.random.choice(DAYS))

    def run_steps(self, step_count):
        creations = [
            self.record_session,
            self.plan_visit,
            self.take_order,
            self.collect_payment,
            self.audit_shelf,
            self.claim_expense,
            self.assign_task,
        ]
        changes = [
            self.correct_session,
            self.complete_visit,
            self.change_visit,
            self.submit_order,
            self.review_order,
            self.void_payment,
            self.edit_expense,
            self.review_expense,
            self.change_task,
        ]
        steps = [*creations, *changes, *changes, self.plan_visit, self.run_day_end]
        for run_step in (*creations, *creations, *self.random.choices(steps, k=step_count)):
            run_step()
