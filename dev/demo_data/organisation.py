"""Writes the demo organisation through the server's own services."""

from collections.abc import Mapping, Sequence
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo_data import history
from dev.demo_data.blocks import DemoBlock, list_blocks
from dev.demo_data.bookings import get_demo_range, list_bookings
from dev.demo_data.generator import BookingGenerator, UnitProfile
from dev.demo_data.portfolio import CASA_DO_FAROL, DEMO_PROPERTIES, QUINTA_DAS_OLIVEIRAS
from dev.logins import OWNER_EMAIL, STAFF_EMAIL
from pergola.access import Caller, load_caller
from pergola.auth.models import User
from pergola.blocks.schemas import BlockCreate
from pergola.blocks.service import create_blocks
from pergola.bookings.writes.bulk_insert import NewBooking, insert_bookings
from pergola.dates import get_now
from pergola.members.models import Member, MemberRole, MemberStatus
from pergola.orgs.models import Organisation
from pergola.properties.schemas import NewUnit, PropertyCreate
from pergola.properties.service import create_property

DEMO_ORG_ID = UUID("c057a000-0000-4000-8000-000000000001")
INVITED_EMAIL = "carla.nunes@example.com"
SEED = 7


async def add_demo_data(session: AsyncSession) -> None:
    """Add the demo organisation, with dates relative to today, unless it exists already."""
    if await session.get(Organisation, DEMO_ORG_ID):
        return
    session.add(
        Organisation(id=DEMO_ORG_ID, name="Costa Stays", currency="EUR", timezone="Europe/Lisbon")
    )
    owner = await add_user(session, email=OWNER_EMAIL, name="Inês Costa")
    await add_member(session, owner, role=MemberRole.OWNER, property_ids=[])
    caller = await load_caller(session, user_subject=owner.subject, org_id=DEMO_ORG_ID)
    property_ids, units = await add_properties(session, caller)
    # The first `caller` predates the properties, so it has no access to them.
    caller = await load_caller(session, user_subject=owner.subject, org_id=DEMO_ORG_ID)
    staff = await add_team(session, property_ids)

    blocks = list_blocks(caller.today)
    await add_blocks(session, caller, blocks, property_ids=property_ids, units=units)
    generator = BookingGenerator(today=caller.today, seed=SEED)
    bookings = list_bookings(generator, blocks, units)
    await add_bookings(session, caller, bookings, generator=generator, staff=staff)


async def add_user(session: AsyncSession, *, email: str, name: str) -> User:
    user = await session.scalar(select(User).where(User.email == email)) or User(email=email)
    user.name = name
    session.add(user)
    await session.flush()
    return user


async def add_member(
    session: AsyncSession, user: User, *, role: MemberRole, property_ids: list[UUID]
) -> Member:
    member = Member(
        org_id=DEMO_ORG_ID,
        user_subject=user.subject,
        email=user.email,
        role=role,
        property_ids=property_ids,
        status=MemberStatus.ACTIVE,
    )
    session.add(member)
    await session.flush()
    return member


async def add_team(session: AsyncSession, property_ids: Mapping[str, UUID]) -> Member:
    """Add an invitation and a staff member, and return the staff member."""
    session.add(
        Member(
            org_id=DEMO_ORG_ID,
            email=INVITED_EMAIL,
            role=MemberRole.STAFF,
            property_ids=[property_ids[QUINTA_DAS_OLIVEIRAS.name]],
            status=MemberStatus.INVITED,
        )
    )
    user = await add_user(session, email=STAFF_EMAIL, name="Miguel Santos")
    return await add_member(
        session, user, role=MemberRole.STAFF, property_ids=[property_ids[CASA_DO_FAROL.name]]
    )


async def add_properties(
    session: AsyncSession, caller: Caller
) -> tuple[dict[str, UUID], dict[str, UnitProfile]]:
    """Return the property ids and the units, both by name."""
    in_service_from = get_demo_range(caller.today).start
    property_ids = {}
    units = {}
    for name, locality, demo_units in DEMO_PROPERTIES:
        property_ids[name] = uuid4()
        body = PropertyCreate(id=property_ids[name], name=name, locality=locality)
        for unit_name, max_guests, base_rate, night_counts in demo_units:
            unit = UnitProfile(property_ids[name], uuid4(), max_guests, base_rate, night_counts)
            units[unit_name] = unit
            body.units.append(
                NewUnit(
                    id=unit.unit_id,
                    name=unit_name,
                    max_guests=max_guests,
                    in_service_from=in_service_from,
                )
            )
        await create_property(session, caller, body=body)
    return property_ids, units


async def add_blocks(
    session: AsyncSession,
    caller: Caller,
    blocks: Sequence[DemoBlock],
    *,
    property_ids: Mapping[str, UUID],
    units: Mapping[str, UnitProfile],
) -> None:
    for block in blocks:
        body = BlockCreate(
            property_id=property_ids[block.demo_property.name],
            unit_ids={units[block.unit_name].unit_id} if block.unit_name else None,
            start_date=block.dates.start,
            end_date=block.dates.end,
            reason=block.reason,
            note=block.note,
        )
        await create_blocks(session, caller, body=body)


async def add_bookings(
    session: AsyncSession,
    caller: Caller,
    bookings: Sequence[NewBooking],
    *,
    generator: BookingGenerator,
    staff: Member,
) -> None:
    now = get_now().astimezone(ZoneInfo(caller.timezone))
    event_rows = []
    for booking in bookings:
        changes = history.draw_history(booking, random=generator.random, now=now)
        history.set_timestamps(booking, changes)
        member_id = staff.id if booking.property_id in staff.property_ids else caller.member_id
        event_rows += history.build_event_rows(booking, changes, member_id=member_id)
    await insert_bookings(session, bookings, caller=caller, now=now)
    await history.replace_events(session, event_rows)
