from datetime import datetime, time, timedelta
from itertools import product
from random import Random
from zoneinfo import ZoneInfo

from dev.roster import REPS, RIDGEWOOD, TERRITORIES, DemoTerritory
from dev.seed.company import HISTORY_DAYS, DemoCompany
from dev.seed.streets import STREETS
from fieldround.clients.models import ClientRow, ClientStatus, ClientType

CLIENTS_PER_TERRITORY = 100
CLINICS_PER_TERRITORY = 4
UNPINNED_INTERVAL = 37
ARCHIVED_INTERVAL = 45

SHOP_NAMES = (
    "Acorn, Alder, Atlas, Baraka, Beacon, Bella's, Bluebird, Brownstone, Camino, Cedar, Clover, "
    "Corner, Delgado's, El Sol, Elm, Esperanza, Evergreen, Family, Fiesta, Four Seasons, "
    "Golden Gate, Good Day, Green Leaf, Happy Valley, Harbor, Hudson, Island, Juniper, Kim's, "
    "Kowalski's, La Peña, Lantern, Liberty, Lucky Star, Magnolia, Maple, Marisol, Mekong, "
    "Night Owl, Nonna's, Oasis, Olive Tree, Orchard, Parkside, Patel's, Pearl, Red Hen, "
    "Riverside, Rosa's, Saffron, Sal's, San José, Silver Spoon, Sunrise, Three Brothers, "
    "Tropicana, Twin Oaks, Union, Willow, Zaytoon"
)
SHOP_KINDS = "Deli, Grocery, Market, Mini Mart, Foods, Pharmacy, Café, Bodega, Pantry, Supermarket"
CLINIC_KINDS = ("Family Clinic", "Urgent Care", "Health Center", "Medical Group")
DISTRIBUTOR_NAMES = (
    "Northside Distributors",
    "Navy Yard Wholesale",
    "Parkway Cash & Carry",
    "Queens Line Supply",
)
FIRST_NAMES = "Ahmed, Ana, Carlos, Denise, Elena, Grace, Hassan, Irina, Joon, Luis, Mei, Piotr, Raj"
LAST_NAMES = "Ali, Baptiste, Castillo, Cohen, Kim, Lin, Morales, Nowak, Patel, Russo, Williams"
AREA_CODES = ("718", "347", "929", "917", "646")


def build_client(
    demo: DemoCompany, random: Random, territory: DemoTerritory, name: str, number: int
) -> ClientRow:
    """`number` is unique among the clients, and determines the code and the phone number."""
    street = random.choice(STREETS[territory])
    house_number, lat, lng = street.locate_point(random.random())
    borough = "Queens" if territory is RIDGEWOOD else "Brooklyn"
    first_name = random.choice(FIRST_NAMES.split(", "))
    entered_at = demo.now - timedelta(days=HISTORY_DAYS + random.randint(10, 400))
    return ClientRow(
        company_id=demo.company.id,
        name=name,
        code=f"C-{1000 + number}",
        address=f"{house_number} {street.name}, {borough}",
        lat=lat,
        lng=lng,
        territory_id=demo.territories[territory].id,
        contact_name=f"{first_name} {random.choice(LAST_NAMES.split(', '))}",
        # 555-0100 to 555-0199 are reserved for fiction.
        phone=f"+1 {AREA_CODES[number // 100]} 555 01{number % 100:02}",
        entered_at=entered_at,
        received_at=entered_at,
    )


def build_territory_clients(
    demo: DemoCompany, random: Random, territory_index: int, shop_names: list[str]
) -> list[ClientRow]:
    """The first client is the territory's distributor, and the next ones are clinics."""
    territory = TERRITORIES[territory_index]
    clients = []
    for index in range(CLIENTS_PER_TERRITORY):
        number = territory_index * CLIENTS_PER_TERRITORY + index
        client = build_client(demo, random, territory, shop_names.pop(), number)
        if index == 0:
            client.name, client.type = DISTRIBUTOR_NAMES[territory_index], ClientType.DISTRIBUTOR
        elif index <= CLINICS_PER_TERRITORY:
            client.name = f"{territory.name} {CLINIC_KINDS[index - 1]}"
            client.type = ClientType.CLINIC
        elif index % UNPINNED_INTERVAL == 0:
            client.lat = client.lng = None
        client.archived = index > 0 and index % ARCHIVED_INTERVAL == 0
        clients.append(client)
    return clients


def build_pending_clients(
    demo: DemoCompany, random: Random, original: ClientRow
) -> list[ClientRow]:
    """Return clients that reps added recently. The first one duplicates `original`."""
    names = (f"{original.name} Inc.", "Épicerie Étoile", "Moonlight Smoke & Snack", "Casa Verde")
    clients = []
    for index, (name, rep) in enumerate(zip(names, REPS[1::3], strict=True)):
        number = len(TERRITORIES) * CLIENTS_PER_TERRITORY + index
        client = build_client(demo, random, rep.territory, name, number)
        client.code = None
        client.status = ClientStatus.PENDING
        client.created_by = demo.get_member(rep).id
        added_date = demo.past_dates[index - len(names)]
        added_time = time(10 + index, 7 + 13 * index, tzinfo=ZoneInfo(demo.company.timezone))
        client.entered_at = client.received_at = datetime.combine(added_date, added_time)
        clients.append(client)
    assert original.lat is not None
    duplicate = clients[0]
    duplicate.address, duplicate.lat = original.address, original.lat + 0.0002
    duplicate.lng = original.lng
    return clients


def seed_clients(demo: DemoCompany) -> None:
    random = Random(3)
    name_parts = product(SHOP_NAMES.split(", "), SHOP_KINDS.split(", "))
    shop_names = [" ".join(parts) for parts in name_parts]
    random.shuffle(shop_names)
    clients = {
        territory: build_territory_clients(demo, random, index, shop_names)
        for index, territory in enumerate(TERRITORIES)
    }
    for territory_clients in clients.values():
        demo.session.add_all(territory_clients)
    original = clients[REPS[1].territory][CLINICS_PER_TERRITORY + 1]
    demo.session.add_all(build_pending_clients(demo, random, original))
