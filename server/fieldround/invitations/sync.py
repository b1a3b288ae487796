from fieldround.invitations.models import InvitationRow
from fieldround.invitations.schemas import Invitation
from fieldround.sync.entity import SyncedEntity, create_serializer

INVITATIONS = SyncedEntity(InvitationRow, create_serializer(Invitation))
