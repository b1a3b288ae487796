"""Three teams with one record of every kind: two in one company, and one in another."""

import re
from dataclasses import dataclass
from uuid import uuid4

from fieldround.members.models import Role
from tests.contract.example import EARLIER_TODAY, build_example
from tests.contract.examples import EXAMPLES
from tests.contract.examples.field_work import POSITION
from tests.contract.operations import OPERATIONS
from tests.contract.requests import send_request
from tests.factories import create_account, create_company, create_member, create_territory

CHECK_IN = {"id": "$new_attendance", "checkInAt": EARLIER_TODAY, "checkInLat": 1, "checkInLng": 1}
VISIT_START = {"id": "$new_visit", "clientId": "$client", "start": POSITION}


@dataclass(frozen=True)
class Team:
    # By `Example.sender`.
    account_ids: dict
    # By placeholder name.
    values: dict


@dataclass(frozen=True)
class Dataset:
    # The team whose records the other callers try to reach.
    owner: Team
    colleague: Team
    # In another company. Its `rep` is that company's admin, who so has records of their own.
    foreign: Team
    deactivated_account_id: object


@dataclass(frozen=True)
class TeamBuilder:
    client: object
    team: Team

    def send_example(self, operation_name, example=None, **body_overrides):
        example = example or EXAMPLES[operation_name]
        if body_overrides:
            inputs = example.inputs | {"body": example.inputs["body"] | body_overrides}
            example = build_example(example.sender, **inputs)
        inputs = example.render_inputs(self.team.values)
        account_id = self.team.account_ids[example.sender]
        response = send_request(self.client, OPERATIONS[operation_name], inputs, account_id)
        assert response.is_success, f"{operation_name}: {response.text}"
        return response

    def create_record(self, name, operation_name, example=None, **body_overrides):
        record_id = str(uuid4())
        self.send_example(operation_name, example, id=record_id, **body_overrides)
        self.team.values[name] = record_id


def create_members(company, label, admin):
    territory = create_territory(company, label)
    team_text = f"{label}-team-text"
    manager = create_member(company, Role.MANAGER, team_text)
    assignment = {"name": team_text, "manager_id": manager.id, "territory_id": territory.id}
    rep = create_member(company, Role.REP if admin else Role.ADMIN, **assignment)
    teammate = create_member(company, **assignment)
    deactivated_rep = create_member(company, active=False, **assignment)
    members = {"admin": admin or rep, "manager": manager, "rep": rep, "teammate": teammate}
    account_ids = {name: member.account_id for name, member in members.items()}
    rows = members | {
        "company": company,
        "territory": territory,
        "deactivated_rep": deactivated_rep,
    }
    values = {name: str(row.id) for name, row in rows.items()} | {
        "email": rep.email,
        "deactivated_email": deactivated_rep.email,
        "invite_code": company.invite_code,
        "team_text": team_text,
        "territory_text": f"{label}-territory-text",
        "company_text": f"{label}-company-text",
    }
    return Team(account_ids | {"applicant": create_account().id}, values)


def add_catalog(builder, template_client_type):
    approved_client = build_example("admin", **EXAMPLES["create_client"].inputs)
    builder.create_record(
        "distributor", "create_client", approved_client, type="distributor", distributorId=None
    )
    builder.create_record("client", "create_client", approved_client)
    builder.create_record("pending_client", "create_client")
    builder.create_record("unused_territory", "create_territory")
    builder.create_record("product", "create_product")
    builder.create_record(
        "audit_template", "create_audit_template", clientType=template_client_type
    )
    builder.create_record("invitation", "create_invitation")


def add_field_work(builder):
    builder.create_record("photo", "upload_photo")
    builder.create_record("answer_photo", "upload_photo")
    builder.create_record("attendance", "create_attendance", build_example("rep", body=CHECK_IN))
    builder.send_example("create_pings", pings=[{"attendanceId": "$attendance", **POSITION}])
    builder.create_record("visit", "create_visit", build_example("rep", body=VISIT_START))
    builder.create_record("planned_visit", "create_visit")
    builder.create_record("schedule", "create_schedule")
    builder.create_record("task", "create_task")
    builder.create_record("comment", "create_task_comment")
    builder.create_record("field_report", "create_field_report")
    builder.create_record("expense", "create_expense")
    builder.create_record("draft_expense", "create_expense", status="draft")


def add_sales(builder):
    builder.create_record("order", "create_order")
    builder.create_record("draft_order", "create_order", status="draft")
    builder.create_record("confirmed_order", "create_order")
    builder.send_example("review_orders", orderIds=["$confirmed_order"])
    builder.create_record("payment", "create_payment")
    builder.create_record("stock_count", "create_stock_count")
    builder.create_record("audit", "create_audit")
    builder.send_example("assign_targets")


def add_account_records(builder, sent_mail):
    values = builder.team.values
    deletion_request = build_example("teammate", **EXAMPLES["create_deletion_request"].inputs)
    builder.create_record("deletion_request", "create_deletion_request", deletion_request)
    values["notification"] = builder.send_example("list_notifications").json()["items"][0]["id"]
    values["refresh_token"] = builder.send_example("sign_in").json()["refreshToken"]
    builder.send_example("request_password_reset")
    values["reset_code"] = re.search(r"\d{6,}", sent_mail[-1].body).group()


def build_dataset(client, sent_mail):
    def build_team(company, label, admin=None, template_client_type="retailer"):
        builder = TeamBuilder(client, create_members(company, label, admin))
        add_catalog(builder, template_client_type)
        add_field_work(builder)
        add_sales(builder)
        add_account_records(builder, sent_mail)
        return builder.team

    company = create_company("owner-company-text")
    admin = create_member(company, Role.ADMIN)
    return Dataset(
        owner=build_team(company, "owner", admin),
        colleague=build_team(company, "colleague", admin, template_client_type="clinic"),
        foreign=build_team(create_company(), "foreign"),
        deactivated_account_id=create_member(company, Role.ADMIN, active=False).account_id,
    )
