from fieldround.members.models import MemberRow
from fieldround.members.schemas import Member
from fieldround.sync.entity import SyncedEntity, create_serializer

MEMBERS = SyncedEntity(MemberRow, create_serializer(Member))
