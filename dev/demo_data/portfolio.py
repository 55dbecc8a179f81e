"""The demo organisation's properties. Unit names are unique across them."""

from typing import NamedTuple

from dev.demo_data.generator import ROOM_NIGHT_COUNTS


class DemoUnit(NamedTuple):
    name: str
    max_guests: int
    base_rate: int
    night_counts: tuple[int, ...] = ROOM_NIGHT_COUNTS


class DemoProperty(NamedTuple):
    name: str
    locality: str
    units: tuple[DemoUnit, ...]


CASA_DO_FAROL = DemoProperty(
    "Casa do Farol",
    "Lagos",
    (
        DemoUnit("Garden", 3, 350),
        DemoUnit("Ocean", 4, 430),
        DemoUnit("Terrace", 2, 310),
        DemoUnit("Loft", 2, 280),
    ),
)
QUINTA_DAS_OLIVEIRAS = DemoProperty(
    "Quinta das Oliveiras",
    "Tavira",
    (
        *(DemoUnit(f"Room {number}", 2, 195) for number in range(1, 7)),
        *(DemoUnit(f"Room {number}", 4, 260) for number in range(7, 9)),
    ),
)
VILLA_AZUL = DemoProperty(
    "Villa Azul", "Carvoeiro", (DemoUnit("Whole villa", 8, 880, (4, 5, 7, 7, 7, 10, 14)),)
)
DEMO_PROPERTIES = (CASA_DO_FAROL, QUINTA_DAS_OLIVEIRAS, VILLA_AZUL)
