from sqlalchemy.orm import Session

from fieldround.clients.models import ClientRow, ClientType
from fieldround.orders.models import OrderChannel, OrderRow


def assign_channel(session: Session, order: OrderRow) -> None:
    """Copy the client's current supply route. utils/order-channel.ts mirrors the rule."""
    client = session.get_one(ClientRow, order.client_id)
    if client.type is ClientType.DISTRIBUTOR:
        order.channel, distributor = OrderChannel.PRIMARY, client
    elif client.distributor_id:
        order.channel = OrderChannel.SECONDARY
        distributor = session.get_one(ClientRow, client.distributor_id)
    else:
        order.channel, distributor = OrderChannel.DIRECT, None
    order.distributor_id = distributor.id if distributor else None
    order.distributor_name = distributor.name if distributor else None
