from uuid import UUID

from fastapi import APIRouter

from fieldround.core.csv_export import CsvResponse, DecimalComma, create_csv_response
from fieldround.core.routing import ReadContext, run_in_transaction
from fieldround.distributors.detail import build_detail, get_distributor
from fieldround.distributors.pick_list import PICK_LIST_HEADER, list_pick_rows
from fieldround.distributors.schemas import DistributorDetail

router = APIRouter(prefix="/distributors", tags=["distributors"])


@router.get("/{id}")
@run_in_transaction
def get_distributor_detail(context: ReadContext, id: UUID) -> DistributorDetail:
    return build_detail(context, get_distributor(context, id))


@router.get("/{id}/pick-list", response_class=CsvResponse)
@run_in_transaction
def export_pick_list(
    context: ReadContext, id: UUID, decimal_comma: DecimalComma = False
) -> CsvResponse:
    """The lines of the secondary orders in the caller's scope that wait for delivery."""
    rows = list_pick_rows(context, get_distributor(context, id).id)
    return create_csv_response(
        context, "pick-list", PICK_LIST_HEADER, rows, decimal_comma=decimal_comma
    )
