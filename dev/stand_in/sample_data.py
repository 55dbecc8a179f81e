"""One guesthouse with a booking in each state, relative to today."""

from uuid import UUID

from dev.logins import OWNER_EMAIL
from dev.stand_in.accounts import add_org
from dev.stand_in.blocks import save_blocks
from dev.stand_in.booking_records import add_booking, revise_booking
from dev.stand_in.properties import add_property
from dev.stand_in.store import Org, Store
from pergola.blocks.models import BlockReason
from pergola.blocks.schemas import BlockCreate
from pergola.bookings.models import BookingEventType, BookingStatus
from pergola.bookings.schemas import BookingCreate
from pergola.dates import ONE_DAY
from pergola.members.models import MemberRole, MemberStatus
from pergola.members.schemas import MemberResponse
from pergola.orgs.schemas import OrgCreate
from pergola.properties.schemas import NewUnit, PropertyCreate, UnitResponse

# Constant, so that an open app keeps its user and organisation over a restart.
USER_ID = UUID(int=1)
ORG_ID = UUID(int=2)
UNIT_NAMES = ("Garden", "Loft", "Terrace")
NIGHTLY_RATE = 180
# Guest name, unit index, check-in and check-out as days from today, and status.
STAYS = (
    ("Amelia Hart", 0, 0, 3, BookingStatus.CONFIRMED),
    ("Jonas Weber", 1, -2, 0, BookingStatus.IN_HOUSE),
    ("Priya Nair", 2, -1, 4, BookingStatus.IN_HOUSE),
    ("Kenji Sato", 0, -8, -3, BookingStatus.COMPLETED),
    ("Marta Ruiz", 1, 5, 9, BookingStatus.PENDING),
)


def add_stays(org: Org, units: list[UnitResponse]) -> None:
    for index, (guest_name, unit_index, first_day, last_day, status) in enumerate(STAYS):
        body = BookingCreate(
            property_id=units[unit_index].property_id,
            unit_id=units[unit_index].id,
            guest_name=guest_name,
            guest_phone=f"+44770090000{index}",
            check_in=org.details.today + first_day * ONE_DAY,
            check_out=org.details.today + last_day * ONE_DAY,
            room_revenue=NIGHTLY_RATE * (last_day - first_day),
            status=BookingStatus.PENDING,
        )
        booking = add_booking(org, body)
        if status != booking.status:
            revise_booking(org, booking, BookingEventType.TRANSITION, {"status": status})


def create_sample_store() -> Store:
    user = MemberResponse(
        id=USER_ID,
        email=OWNER_EMAIL,
        name="Inês Costa",
        role=MemberRole.OWNER,
        property_ids=[],
        status=MemberStatus.ACTIVE,
    )
    store = Store(user)
    org = add_org(
        store, OrgCreate(id=ORG_ID, name="Costa Stays", currency="EUR", timezone="Europe/Lisbon")
    )
    today = org.details.today
    units = [
        NewUnit(name=name, max_guests=4, in_service_from=today - 14 * ONE_DAY)
        for name in UNIT_NAMES
    ]
    guesthouse = add_property(
        org, PropertyCreate(name="Casa do Farol", locality="Lagos", units=units)
    )
    add_stays(org, guesthouse.units)
    block = BlockCreate(
        property_id=guesthouse.id,
        start_date=today + 12 * ONE_DAY,
        end_date=today + 15 * ONE_DAY,
        reason=BlockReason.MAINTENANCE,
    )
    save_blocks(org, block)
    return store
