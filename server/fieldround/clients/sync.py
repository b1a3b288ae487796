from fieldround.clients.models import ClientRow
from fieldround.clients.schemas import Client
from fieldround.sync.entity import SyncedEntity, create_serializer

CLIENTS = SyncedEntity(ClientRow, create_serializer(Client))
