"""Delta sync. A pass reads each entity in turn, then the tombstones, over one or more pages.

The pass reads the committed counter before any row, and the next pass continues from that value.
A row that changes meanwhile can therefore arrive twice, but is never missed.
"""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, or_, select

from fieldround.core.context import Context
from fieldround.core.models import TombstoneRow
from fieldround.core.pagination import build_keyset_condition, encode_cursor
from fieldround.core.revisions import get_committed_revision
from fieldround.sync.cursor import SyncCursor, SyncPosition, compute_scope_version, parse_cursor
from fieldround.sync.record_set import SYNCED_ENTITIES, RecordSet
from fieldround.sync.schemas import RemovedRecord, SyncPage

SYNC_PAGE_SIZE = 2000
TOMBSTONES = "tombstones"


def select_tombstones(context: Context, since: int) -> Select[TombstoneRow]:
    return select(TombstoneRow).where(
        TombstoneRow.company_id == context.company.id,
        TombstoneRow.revision > since,
        or_(TombstoneRow.member_id.is_(None), TombstoneRow.member_id == context.member.id),
    )


def list_removed_records(
    context: Context, tombstones: Sequence[TombstoneRow]
) -> list[RemovedRecord]:
    """Drop the tombstones of records that are still, or again, in the member's scope."""
    ids_by_entity: dict[str, set[UUID]] = defaultdict(set)
    for tombstone in tombstones:
        ids_by_entity[tombstone.entity].add(tombstone.record_id)
    removed: list[RemovedRecord] = []
    for name, entity in SYNCED_ENTITIES.items():
        if record_ids := ids_by_entity[name]:
            id_column = entity.model.id
            statement = entity.select_rows(context).with_only_columns(id_column)
            kept_ids = set(context.session.scalars(statement.where(id_column.in_(record_ids))))
            removed += [
                RemovedRecord(entity=name, id=record_id)
                for record_id in sorted(record_ids - kept_ids)
            ]
    return removed


def fetch_changed_rows(
    context: Context, since: int, position: SyncPosition
) -> tuple[dict[str, Sequence[Any]], SyncPosition | None]:
    """Return a page of rows by entity name, and the next position (None after the last page)."""
    sources: list[tuple[str, Any, Any]] = [
        (name, entity.model, entity.select_changed_rows) for name, entity in SYNCED_ENTITIES.items()
    ]
    if since > 0:
        sources.append((TOMBSTONES, TombstoneRow, select_tombstones))
    rows_by_name: dict[str, Sequence[Any]] = {}
    remaining_count = SYNC_PAGE_SIZE
    for index, (name, model, select_changed_rows) in enumerate(sources):
        if index < position.source_index:
            continue
        sort_key = (model.revision, model.id)
        statement = select_changed_rows(context, since)
        if index == position.source_index and position.last_key:
            statement = statement.where(build_keyset_condition(sort_key, position.last_key))
        rows = context.session.scalars(statement.order_by(*sort_key).limit(remaining_count)).all()
        rows_by_name[name] = rows
        remaining_count -= len(rows)
        if remaining_count == 0:
            return rows_by_name, SyncPosition(
                start_revision=position.start_revision,
                source_index=index,
                last_key=(rows[-1].revision, rows[-1].id),
            )
    return rows_by_name, None


def build_sync_page(context: Context, cursor_text: str | None) -> SyncPage:
    committed_revision = get_committed_revision(context.session, context.company.id)
    scope_version = compute_scope_version(context)
    cursor = parse_cursor(cursor_text)
    is_reset = False
    # A cursor ahead of the counter comes from before a restore from backup.
    if not cursor or cursor.scope_version != scope_version or cursor.since > committed_revision:
        cursor, is_reset = SyncCursor(scope_version=scope_version), True

    position = cursor.position or SyncPosition(start_revision=committed_revision)
    rows_by_name, next_position = (
        fetch_changed_rows(context, cursor.since, position)
        if cursor.since < committed_revision
        else ({}, None)
    )
    records = {
        name: entity.serialize_rows(context, rows_by_name.get(name, []))
        for name, entity in SYNCED_ENTITIES.items()
    }
    next_cursor = SyncCursor(
        scope_version=scope_version,
        since=cursor.since if next_position else position.start_revision,
        position=next_position,
    )
    return SyncPage(
        records=RecordSet.model_validate(records),
        removed=list_removed_records(context, rows_by_name.get(TOMBSTONES, [])),
        cursor=encode_cursor(next_cursor),
        has_more=next_position is not None,
        is_reset=is_reset,
    )
