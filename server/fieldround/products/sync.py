from fieldround.products.models import ProductRow
from fieldround.products.schemas import Product
from fieldround.sync.entity import SyncedEntity, create_serializer

PRODUCTS = SyncedEntity(ProductRow, create_serializer(Product))
