from decimal import Decimal

from fieldround.imports.cells import (
    format_percentage,
    parse_boolean,
    parse_identifier,
    parse_money,
    parse_percentage,
)
from fieldround.imports.columns import ImportColumn, ImportKind, OnBlank
from fieldround.products.models import ProductRow
from fieldround.products.schemas import ProductUpdate

PRODUCT_COLUMNS = (
    ImportColumn(
        "sku",
        "SKU",
        parse_identifier,
        aliases=("sku code", "product code", "item code", "code", "item number", "reference"),
        example="TEA-250",
        is_required=True,
    ),
    ImportColumn(
        "name",
        "Name",
        aliases=("product name", "item name", "product", "item", "description"),
        example="Example tea 250 g",
        is_required=True,
    ),
    ImportColumn("category", "Category", aliases=("product category", "group"), example="Tea"),
    ImportColumn(
        "unit_price",
        "Price",
        parse_money,
        aliases=("unit price", "selling price", "sales price", "list price"),
        example=Decimal("4.50"),
        is_required=True,
    ),
    ImportColumn(
        "tax_pct",
        "Tax %",
        parse_percentage,
        aliases=("tax rate", "tax pct", "tax percent", "vat", "vat rate", "gst", "gst rate"),
        format_value=format_percentage,
        example=5,
        default=Decimal(0),
        on_blank=OnBlank.KEEP,
    ),
    ImportColumn(
        "active", "Active", parse_boolean, example=True, default=True, on_blank=OnBlank.KEEP
    ),
)

PRODUCT_IMPORT = ImportKind(
    model=ProductRow, schema=ProductUpdate, columns=PRODUCT_COLUMNS, key_attribute="sku"
)
