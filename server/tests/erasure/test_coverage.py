"""Walks every table, so that a new one cannot be left out of erasure."""

from types import SimpleNamespace

import pytest
from sqlalchemy import func, select

from fieldround.core.database import open_transaction
from fieldround.core.models import Base
from fieldround.erasure.rules import RULES
from fieldround.members.models import MemberRow, Role
from fieldround.rollups.models import DailyTotalRow
from tests.erasure.support import (
    count_rows,
    erase_member,
    finish_jobs,
    list_columns_containing,
    post_own_erasure,
)
from tests.factories import create_member, update_row
from tests.media.helpers import list_files

# `erasure.service` clears the first two, and `erasure.job` deletes the photos.
COLUMNS_WITHOUT_RULE = {"members.manager_id", "invitations.manager_id", "media.member_id"}
# These tables hold no data of a company.
ACCOUNT_TABLE_NAMES = {"accounts", "refresh_tokens", "revoked_sign_ins", "password_resets"}


@pytest.fixture
def demo_members(demo_company):
    with open_transaction() as session:
        return session.scalars(select(MemberRow).order_by(MemberRow.name)).all()


def sum_order_values():
    with open_transaction() as session:
        return session.scalar(select(func.sum(DailyTotalRow.order_value)))


def test_every_foreign_key_to_a_member_has_a_rule_or_cascades(app):
    declared_columns = {
        f"{rule.model.__tablename__}.{rule.column.key}" for rule in RULES if not rule.conditions
    }

    referring_columns = {
        f"{table.name}.{key.parent.name}"
        for table in Base.metadata.tables.values()
        for key in table.foreign_keys
        if key.references(MemberRow.__table__) and key.ondelete != "CASCADE"
    }

    assert referring_columns - declared_columns == COLUMNS_WITHOUT_RULE


def test_no_cell_refers_to_erased_demo_members(client, demo_members):
    admin = next(member for member in demo_members if member.role is Role.ADMIN)
    manager = next(member for member in demo_members if member.role is Role.MANAGER)
    rep = next(member for member in demo_members if member.manager_id == manager.id)
    expected_order_value = sum_order_values()

    erase_member(client, admin, rep)
    erase_member(client, admin, manager)

    values = [value for m in (rep, manager) for value in (m.id, m.name, m.email)]
    # A tombstone's id tells phones to drop the member, and expires.
    assert list_columns_containing(*values) == {"tombstones.record_id"}
    assert sum_order_values() == expected_order_value


def test_deleting_the_demo_company_empties_every_table(client, demo_members, media_directory):
    for member in demo_members:
        update_row(member, is_former=True)
    owner = create_member(SimpleNamespace(id=demo_members[0].company_id), Role.ADMIN)

    post_own_erasure(client, owner)
    finish_jobs()

    filled_table_names = {name for name, table in Base.metadata.tables.items() if count_rows(table)}
    assert filled_table_names <= ACCOUNT_TABLE_NAMES
    assert list_files(media_directory) == []
