from decimal import Decimal

from dev.seed.company import DemoCompany
from fieldround.products.models import ProductRow

# Names and prices by (category, SKU prefix, tax percentage).
CATALOG = {
    ("Beverages", "BEV", "5.00"): {
        "Cold brew 250 ml, case of 24": "50.00",
        "Sparkling water 1 L, 6 pack": "7.80",
        "Spring water 500 ml, case of 24": "8.40",
        "Cola 330 ml, case of 24": "17.50",
        "Diet cola 330 ml, case of 24": "17.50",
        "Ginger beer 330 ml, case of 12": "15.60",
        "Orange juice 1 L, case of 8": "26.40",
        "Mango nectar 1 L, case of 12": "22.80",
        "Coconut water 500 ml, case of 12": "24.00",
        "Peach iced tea 500 ml, case of 12": "14.40",
        "Energy drink 250 ml, case of 24": "38.90",
        "Pumpkin spice latte 250 ml, case of 12": "27.00",
    },
    ("Snacks", "SNK", "5.00"): {
        "Oat bar, box of 12": "14.40",
        "Sea salt crisps, box of 20": "18.00",
        "Jalapeño crisps, box of 20": "18.00",
        "Plantain chips, box of 24": "21.60",
        "Salted pretzels, box of 18": "15.30",
        "Kettle popcorn, box of 16": "16.80",
        "Roasted almonds 50 g, box of 18": "25.20",
        "Trail mix 80 g, box of 12": "19.20",
        "Beef jerky 40 g, box of 12": "34.80",
        "Rice crackers, box of 12": "13.20",
    },
    ("Confectionery", "CNF", "8.875"): {
        "Dark chocolate 90 g, box of 15": "31.50",
        "Milk chocolate 45 g, box of 36": "32.40",
        "Fruit gummies 120 g, box of 12": "15.00",
        "Mint gum, box of 20": "17.00",
        "Hazelnut wafers, box of 24": "19.90",
        "Crème caramels 150 g, box of 10": "16.50",
        "Holiday truffles, box of 8": "39.20",
    },
    ("Pantry", "PAN", "0.00"): {
        "Basmati rice 2 lb, case of 12": "34.80",
        "Spaghetti 1 lb, case of 20": "23.00",
        "Black beans 15 oz, case of 24": "21.60",
        "Crushed tomatoes 28 oz, case of 12": "22.20",
        "Olive oil 500 ml, case of 12": "83.40",
        "Peanut butter 16 oz, case of 12": "35.40",
        "Instant noodles, case of 30": "14.70",
        "Hot sauce 5 oz, case of 24": "33.60",
        "Tuna in water 5 oz, case of 24": "31.20",
        "Cane sugar 2 lb, case of 12": "24.60",
    },
    ("Breakfast", "BRK", "0.00"): {
        "Ground coffee 12 oz, case of 6": "46.50",
        "Black tea 40 bags, case of 12": "29.40",
        "Honey granola 12 oz, case of 8": "30.40",
        "Corn flakes 18 oz, case of 10": "32.00",
        "Oat milk 1 L, case of 6": "19.50",
        "Strawberry jam 12 oz, case of 12": "33.00",
        "Maple syrup 8 oz, case of 12": "66.00",
    },
    ("Household", "HSH", "8.875"): {
        "Dish soap 500 ml, case of 12": "22.80",
        "Laundry liquid 1.5 L, case of 6": "39.00",
        "Paper towels 2 rolls, case of 12": "28.20",
        "Bath tissue 4 rolls, case of 12": "33.60",
        "Trash bags 20 count, case of 12": "36.60",
        "Surface spray 750 ml, case of 9": "24.30",
        "AA batteries 4 pack, box of 12": "35.40",
    },
    ("Personal care", "PCR", "8.875"): {
        "Toothpaste 100 ml, case of 12": "25.80",
        "Bar soap 3 pack, case of 16": "30.40",
        "Shampoo 400 ml, case of 6": "21.30",
        "Hand sanitizer 60 ml, box of 24": "26.40",
        "Deodorant 75 g, case of 12": "33.00",
        "Adhesive bandages 30 count, box of 12": "23.40",
        "Baby wipes 64 count, case of 12": "27.60",
    },
}
ARCHIVED_NAMES = {"Pumpkin spice latte 250 ml, case of 12", "Holiday truffles, box of 8"}


def seed_products(demo: DemoCompany) -> None:
    demo.session.add_all(
        ProductRow(
            company_id=demo.company.id,
            sku=f"{sku_prefix}-{number:03}",
            name=name,
            category=category,
            unit_price=Decimal(unit_price),
            tax_pct=Decimal(tax_pct),
            active=name not in ARCHIVED_NAMES,
        )
        for (category, sku_prefix, tax_pct), prices in CATALOG.items()
        for number, (name, unit_price) in enumerate(prices.items(), start=101)
    )
