from fieldround.clients.models import ClientRow
from tests.factories import save_row


def create_client(company, name="Corner Basket", **values):
    defaults = {"address": "18 Maple Street", "lat": 40.7, "lng": -73.95}
    return save_row(ClientRow(company_id=company.id, name=name, **(defaults | values)))
