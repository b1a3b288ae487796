"""The signed-in callers from outside the owner's team, and what each must not reach."""

from dataclasses import dataclass

# Placeholder names of the data that belongs to the company, and to no team.
COMPANY_DATA = {
    "admin",
    "audit_template",
    "client",
    "company",
    "company_text",
    "distributor",
    "pending_client",
    "product",
    "territory",
    "unused_territory",
}
SENDER_RANKS = {"rep": 0, "teammate": 0, "manager": 1, "admin": 2}


@dataclass(frozen=True)
class Caller:
    # An attribute of `Dataset`.
    team_name: str
    # A key of `Team.account_ids`.
    sender: str
    # The names of the owner's values that this caller may know.
    shared_names: set

    def has_role_for(self, example):
        return SENDER_RANKS[self.sender] >= SENDER_RANKS.get(example.sender, 0)


CALLERS = {
    "foreign_admin": Caller("foreign", "admin", set()),
    "other_rep": Caller("colleague", "rep", COMPANY_DATA),
    "unrelated_manager": Caller(
        "colleague", "manager", COMPANY_DATA | {"territory_text", "invite_code"}
    ),
}
