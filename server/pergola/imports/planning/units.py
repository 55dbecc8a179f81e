"""Matches a file's listing, room and property names to the organisation's units."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.errors import NotFoundError
from pergola.imports.files.records import Record
from pergola.imports.formats.text import collapse_whitespace, normalize_name
from pergola.imports.responses import UnmatchedUnit
from pergola.imports.schemas import ImportField, ImportOptions, PlannedUnit
from pergola.properties.models import Property, Unit


class OrgUnit(NamedTuple):
    id: UUID
    name: str
    max_guests: int
    is_active: bool
    property_id: UUID
    property_name: str


class Listing(NamedTuple):
    """The names by which a row says where the guest stays."""

    property_name: str
    unit_name: str

    @property
    def source_name(self) -> str:
        return " / ".join(filter(None, self))


def get_listing(record: Record) -> Listing:
    property_name = collapse_whitespace(record.get_text(ImportField.PROPERTY))
    unit_name = collapse_whitespace(record.get_text(ImportField.UNIT))
    # A villa that is let whole has one name, whichever column holds it.
    return Listing(property_name, unit_name) if unit_name else Listing("", property_name)


class UnitDirectory:
    """The organisation's units by name, with the owner's `unit_mapping` and `new_units`."""

    def __init__(
        self, units: list[OrgUnit], property_names: Mapping[UUID, str], options: ImportOptions
    ) -> None:
        self.saved_units = units
        self.saved_property_ids = set(property_names)
        saved_units_by_id = {unit.id: unit for unit in units}
        # After a lost response, a repeated import finds its new units already saved.
        self.new_units = [unit for unit in options.new_units if unit.id not in saved_units_by_id]
        self.units_by_id = saved_units_by_id | {
            unit.id: OrgUnit(**unit.model_dump(), is_active=True) for unit in self.new_units
        }
        self.units_by_name: defaultdict[str, list[OrgUnit]] = defaultdict(list)
        self.units_by_property_name: defaultdict[str, list[OrgUnit]] = defaultdict(list)
        for unit in units:
            self.units_by_name[normalize_name(unit.name)].append(unit)
            self.units_by_property_name[normalize_name(unit.property_name)].append(unit)
        self.property_ids_by_name = {
            normalize_name(name): property_id for property_id, name in property_names.items()
        }
        self.mapped_units = {
            normalize_name(name): [self.get_unit(unit_id) for unit_id in dict.fromkeys(unit_ids)]
            for name, unit_ids in options.unit_mapping.items()
        }
        self.resolved_units: dict[Listing, list[OrgUnit] | None] = {}

    def get_unit(self, unit_id: UUID) -> OrgUnit:
        if unit_id not in self.units_by_id:
            raise NotFoundError("unit", unit_id)
        return self.units_by_id[unit_id]

    def refresh_units(self, units: Iterable[OrgUnit]) -> None:
        """Replace the resolved units' attributes. Each listing keeps the units it matched."""
        self.units_by_id = {unit.id: unit for unit in units}
        for listing, resolved_units in self.resolved_units.items():
            if resolved_units:
                self.resolved_units[listing] = [self.get_unit(unit.id) for unit in resolved_units]

    def resolve_units(self, record: Record) -> list[OrgUnit] | None:
        """Return the units that the row may take: [] to skip it, or None when unmatched."""
        listing = get_listing(record)
        if listing not in self.resolved_units:
            self.resolved_units[listing] = self.match_listing(listing)
        return self.resolved_units[listing]

    def match_listing(self, listing: Listing) -> list[OrgUnit] | None:
        for name in (listing.source_name, listing.unit_name):
            if (mapped_units := self.mapped_units.get(normalize_name(name))) is not None:
                return mapped_units
        property_name, unit_name = map(normalize_name, listing)
        if property_name:
            siblings = self.units_by_property_name[property_name]
            matches = [unit for unit in self.units_by_name[unit_name] if unit in siblings]
        elif unit_name:
            matches = self.units_by_name[unit_name] or self.units_by_property_name[unit_name]
        else:
            matches = self.saved_units
        return matches if len(matches) == 1 else None

    def describe_unmatched(self, records: Iterable[Record]) -> list[UnmatchedUnit]:
        groups: defaultdict[str, list[Record]] = defaultdict(list)
        for record in records:
            if self.resolve_units(record) is None:
                groups[normalize_name(get_listing(record).source_name)].append(record)
        return [self.describe_group(group) for group in groups.values()]

    def describe_group(self, records: list[Record]) -> UnmatchedUnit:
        listing = get_listing(records[0])
        property_name, unit_name = map(normalize_name, listing)
        return UnmatchedUnit(
            source_name=listing.source_name,
            unit_name=listing.unit_name,
            property_name=listing.property_name or None,
            property_id=self.property_ids_by_name.get(property_name),
            candidate_unit_ids=[unit.id for unit in self.units_by_name[unit_name]],
            row_count=len(records),
            max_guest_count=max(record.estimate_guest_count() for record in records),
        )

    def list_resolved_units(self) -> list[OrgUnit]:
        return [unit for units in self.resolved_units.values() for unit in units or ()]

    def list_property_ids(self) -> set[UUID]:
        """Return the saved properties of every unit resolved so far."""
        return {unit.property_id for unit in self.list_resolved_units()} & self.saved_property_ids

    def list_new_units(self) -> list[PlannedUnit]:
        """Return the new units that have been resolved so far."""
        resolved_ids = {unit.id for unit in self.list_resolved_units()}
        return [unit for unit in self.new_units if unit.id in resolved_ids]

    def list_new_property_ids(self) -> set[UUID]:
        return {unit.property_id for unit in self.list_new_units()} - self.saved_property_ids

    def describe_mapping(self) -> dict[str, list[UUID]]:
        return {
            listing.source_name: [unit.id for unit in units]
            for listing, units in self.resolved_units.items()
            if units is not None
        }


async def load_units(session: AsyncSession, *, org_id: UUID) -> list[OrgUnit]:
    units = await session.execute(
        select(
            Unit.id,
            Unit.name,
            Unit.max_guests,
            Unit.active & Property.active,
            Property.id,
            Property.name,
        )
        .join(Property, Property.id == Unit.property_id)
        .where(Property.org_id == org_id)
    )
    return [OrgUnit._make(unit) for unit in units]


async def load_unit_directory(
    session: AsyncSession, *, org_id: UUID, options: ImportOptions
) -> UnitDirectory:
    units = await load_units(session, org_id=org_id)
    properties = await session.execute(
        select(Property.id, Property.name).where(Property.org_id == org_id)
    )
    return UnitDirectory(units, dict(properties.all()), options)
