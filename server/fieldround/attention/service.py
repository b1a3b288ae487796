from collections.abc import Callable

from fieldround.attention import queries
from fieldround.attention.schemas import AttentionGroup, AttentionItem, AttentionKind, AttentionList
from fieldround.core.context import Context
from fieldround.core.pagination import count_rows

MAX_ITEMS_PER_KIND = 100

# In order of urgency.
QUERIES_BY_KIND: dict[AttentionKind, Callable[[Context], queries.ItemSelect]] = {
    AttentionKind.NOT_CHECKED_IN: queries.select_not_checked_in,
    AttentionKind.NO_UPDATE: queries.select_no_update,
    AttentionKind.MOCKED_LOCATION: queries.select_mocked_locations,
    AttentionKind.OFF_SITE: queries.select_off_site_visits,
    AttentionKind.MISSED_VISIT: queries.select_missed_visits,
    AttentionKind.AUTO_CLOSED: queries.select_auto_closed_sessions,
    AttentionKind.OVERDUE_TASK: queries.select_overdue_tasks,
    AttentionKind.UNVISITED_CLIENT: queries.select_unvisited_clients,
}


def build_attention_list(context: Context) -> AttentionList:
    context.require_manager()
    groups = [load_group(context, kind) for kind in QUERIES_BY_KIND]
    return AttentionList(groups=[group for group in groups if group.count])


def load_group(context: Context, kind: AttentionKind) -> AttentionGroup:
    statement = QUERIES_BY_KIND[kind](context)
    rows = context.session.execute(statement.limit(MAX_ITEMS_PER_KIND)).mappings().all()
    is_complete = len(rows) < MAX_ITEMS_PER_KIND
    return AttentionGroup(
        kind=kind,
        count=len(rows) if is_complete else count_rows(context.session, statement),
        items=[AttentionItem(**row) for row in rows],
    )
