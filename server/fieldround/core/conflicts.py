"""Per-field last-write-wins, in which a manager's status beats a change that did not see it."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any

from pydantic import BaseModel

from fieldround.core.context import Context
from fieldround.core.models import Record
from fieldround.core.revisions import lock_company

STATUS_ATTRIBUTE = "status"


class FieldChange(BaseModel):
    changed_at: datetime
    revision: int
    by_manager: bool


def is_acting_as_manager(context: Context, row: Record) -> bool:
    """On their own record, a manager is a rep."""
    is_owner = any(getattr(row, name) == context.member.id for name in row.owner_attributes[:1])
    return context.is_manager and not is_owner


def get_field_change(row: Record, attribute: str) -> FieldChange | None:
    stored = (row.field_changes or {}).get(attribute)
    return None if stored is None else FieldChange.model_validate(stored)


def wins_conflict(context: Context, row: Record, attribute: str) -> bool:
    """Tell whether the caller's change of `attribute` replaces the stored value."""
    previous = get_field_change(row, attribute)
    if previous is None:
        return True
    if context.base_revision is None or context.base_revision >= previous.revision:
        return True
    by_manager = is_acting_as_manager(context, row)
    if attribute == STATUS_ATTRIBUTE and by_manager != previous.by_manager:
        return by_manager
    return context.entered_at >= previous.changed_at


def select_winning_changes(
    context: Context, row: Record, changes: Mapping[str, Any]
) -> dict[str, Any]:
    """Return what `apply_changes` would apply, for rules that must be checked before it."""
    return {name: value for name, value in changes.items() if wins_conflict(context, row, name)}


def assign_changes(context: Context, row: Record, changes: Mapping[str, Any]) -> dict[str, Any]:
    """As `apply_changes`, without the flush. A caller that changes many rows flushes once."""
    winning_changes = select_winning_changes(context, row, changes)
    if not winning_changes:
        return {}
    field_change = FieldChange(
        changed_at=context.entered_at,
        revision=lock_company(context.session, row.company_id),
        by_manager=is_acting_as_manager(context, row),
    ).model_dump(mode="json")
    row.field_changes = (row.field_changes or {}) | dict.fromkeys(winning_changes, field_change)
    for name, value in winning_changes.items():
        setattr(row, name, value)
    return winning_changes


def apply_changes(context: Context, row: Record, changes: Mapping[str, Any]) -> dict[str, Any]:
    """Apply and flush the user's `changes` that win their conflicts, and return those.

    Jobs and derived values assign attributes directly, so that any user's change replaces them.
    """
    winning_changes = assign_changes(context, row, changes)
    context.session.flush()
    return winning_changes
