"""Shopping streets of each demo territory, as straight lines with approximate house numbers."""

from dataclasses import dataclass

from dev.roster import CROWN_HEIGHTS, FORT_GREENE, RIDGEWOOD, WILLIAMSBURG


@dataclass(frozen=True)
class Street:
    name: str
    # The house number, latitude and longitude of each end.
    start: tuple[int, float, float]
    end: tuple[int, float, float]

    def locate_point(self, fraction: float) -> tuple[int, float, float]:
        number, lat, lng = (
            a + (b - a) * fraction for a, b in zip(self.start, self.end, strict=True)
        )
        return round(number), round(lat, 5), round(lng, 5)


STREETS = {
    WILLIAMSBURG: (
        Street("Bedford Ave", (120, 40.7200, -73.9553), (400, 40.7107, -73.9637)),
        Street("Graham Ave", (30, 40.7019, -73.9423), (420, 40.7172, -73.9449)),
        Street("Grand St", (450, 40.7110, -73.9510), (900, 40.7127, -73.9372)),
        Street("Broadway", (280, 40.7085, -73.9582), (790, 40.7000, -73.9410)),
        Street("Metropolitan Ave", (380, 40.7141, -73.9549), (800, 40.7144, -73.9415)),
        Street("Union Ave", (120, 40.7046, -73.9500), (540, 40.7169, -73.9520)),
    ),
    FORT_GREENE: (
        Street("Myrtle Ave", (240, 40.6934, -73.9778), (580, 40.6940, -73.9606)),
        Street("DeKalb Ave", (150, 40.6897, -73.9750), (380, 40.6900, -73.9620)),
        Street("Fulton St", (640, 40.6875, -73.9785), (1080, 40.6820, -73.9590)),
        Street("Lafayette Ave", (60, 40.6869, -73.9756), (350, 40.6885, -73.9610)),
        Street("Vanderbilt Ave", (130, 40.6940, -73.9699), (650, 40.6770, -73.9689)),
        Street("Washington Ave", (200, 40.6930, -73.9670), (720, 40.6760, -73.9635)),
    ),
    CROWN_HEIGHTS: (
        Street("Nostrand Ave", (580, 40.6780, -73.9497), (1050, 40.6620, -73.9508)),
        Street("Kingston Ave", (100, 40.6772, -73.9415), (450, 40.6635, -73.9427)),
        Street("Utica Ave", (110, 40.6762, -73.9303), (430, 40.6625, -73.9317)),
        Street("Empire Blvd", (300, 40.6637, -73.9505), (780, 40.6634, -73.9345)),
        Street("St Johns Pl", (900, 40.6718, -73.9490), (1480, 40.6707, -73.9290)),
        Street("Troy Ave", (150, 40.6752, -73.9361), (520, 40.6610, -73.9374)),
    ),
    RIDGEWOOD: (
        Street("Onderdonk Ave", (200, 40.7098, -73.9181), (980, 40.6995, -73.9021)),
        Street("Seneca Ave", (250, 40.7080, -73.9170), (1000, 40.6980, -73.9025)),
        Street("Woodward Ave", (150, 40.7110, -73.9180), (880, 40.7020, -73.9015)),
        Street("Forest Ave", (5910, 40.7125, -73.9070), (7050, 40.7005, -73.8995)),
        Street("Fresh Pond Rd", (6010, 40.7130, -73.9005), (7060, 40.7020, -73.8940)),
        Street("Fairview Ave", (400, 40.7098, -73.9110), (850, 40.7037, -73.9025)),
    ),
}
