from uuid import UUID

from fastapi import APIRouter

from fieldround.core.pagination import PageQuery
from fieldround.core.records import get_record, select_in_scope
from fieldround.core.routing import ReadContext, WriteContext, run_in_transaction
from fieldround.core.schemas import Page
from fieldround.products import service
from fieldround.products.models import ProductRow
from fieldround.products.schemas import Product, ProductCreate, ProductUpdate
from fieldround.products.sync import PRODUCTS

router = APIRouter(prefix="/products", tags=["products"])

SORT_KEY = (ProductRow.name, ProductRow.id)


@router.get("")
@run_in_transaction
def list_products(context: ReadContext, page: PageQuery) -> Page[Product]:
    statement = select_in_scope(context, ProductRow)
    return PRODUCTS.fetch_page(context, statement, page, SORT_KEY)


@router.get("/{id}")
@run_in_transaction
def get_product(context: ReadContext, id: UUID) -> Product:
    return PRODUCTS.serialize_row(context, get_record(context, ProductRow, id))


@router.post("", status_code=201)
@run_in_transaction
def create_product(context: WriteContext, body: ProductCreate) -> Product:
    return PRODUCTS.serialize_row(context, service.create_product(context, body))


@router.patch("/{id}")
@run_in_transaction
def update_product(context: WriteContext, id: UUID, body: ProductUpdate) -> Product:
    return PRODUCTS.serialize_row(context, service.update_product(context, id, body))
