import asyncio
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from fieldround.core.events import CompanyEvent
from fieldround.core.scope import AccessScope
from fieldround.members.models import MemberRow

CLOSE_TRY_AGAIN_LATER = 1013
CLOSE_UNAUTHORIZED = 4401
CLOSE_FORBIDDEN = 4403


@dataclass(eq=False)
class Subscriber:
    """One socket's unsent events. They merge, so a slow phone cannot make them grow unbounded."""

    member_id: UUID
    company_id: UUID
    sign_in_id: UUID
    scope: AccessScope
    entities: set[str] = field(default_factory=set)
    positions: dict[UUID, dict[str, Any]] = field(default_factory=dict)
    close_code: int | None = None
    has_updates: asyncio.Event = field(default_factory=asyncio.Event)

    def add_event(self, event: CompanyEvent) -> None:
        if self.sign_in_id in event.revoked_sign_in_ids:
            self.request_close(CLOSE_UNAUTHORIZED)
        for entity, member_ids in event.audiences.items():
            if None in member_ids or any(map(self.scope.has_member, filter(None, member_ids))):
                self.entities.add(entity)
        for member_id, position in event.positions.items():
            if self.scope.has_member(member_id):
                self.positions[member_id] = position
        if self.entities or self.positions:
            self.has_updates.set()

    def replace_scope(self, scope: AccessScope) -> None:
        if scope != self.scope:
            self.scope = scope
            self.positions.clear()
            self.entities.add(MemberRow.get_entity_name())
            self.has_updates.set()

    def request_close(self, code: int) -> None:
        self.close_code = code
        self.has_updates.set()

    def take_messages(self) -> list[dict[str, Any]]:
        messages: list[dict[str, Any]] = []
        if self.entities:
            messages.append({"type": "changed", "entities": sorted(self.entities)})
        if self.positions:
            messages.append({"type": "positions", "positions": list(self.positions.values())})
        self.entities.clear()
        self.positions.clear()
        self.has_updates.clear()
        return messages
