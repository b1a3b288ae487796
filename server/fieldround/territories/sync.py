from fieldround.sync.entity import SyncedEntity, create_serializer
from fieldround.territories.models import TerritoryRow
from fieldround.territories.schemas import Territory

TERRITORIES = SyncedEntity(TerritoryRow, create_serializer(Territory))
