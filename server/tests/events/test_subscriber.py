from uuid import uuid4

from fieldround.core.events import CompanyEvent
from fieldround.core.scope import AccessScope
from fieldround.events.subscriber import Subscriber


def test_only_the_latest_unsent_position_of_a_member_is_kept():
    subscriber = Subscriber(uuid4(), uuid4(), uuid4(), AccessScope(None))
    member_id = uuid4()
    for lat in [1, 2, 3]:
        positions = {member_id: {"lat": lat}}
        subscriber.add_event(CompanyEvent(company_id=subscriber.company_id, positions=positions))

    assert subscriber.take_messages() == [{"type": "positions", "positions": [{"lat": 3}]}]
