"""Each operation's access rule and one valid request. A new route needs an entry here.

`<name>` is a placeholder for an id of `records.create_records`. `<new_name>` is a client-generated
id: unused in the valid request, and that of an existing record when a test makes it foreign.
"""

from dataclasses import dataclass, field
from enum import Enum, auto

from tests.reliability.records import FREE_DAY_OFFSET, build_period, build_stay, format_day
from tests.sign_in import CODE_VERIFIER, SIGN_IN_PARAMETERS


class Access(Enum):
    PUBLIC = auto()
    # Any signed-in user, with or without an organisation.
    USER = auto()
    # Owners, and staff for their assigned properties.
    MEMBER = auto()
    OWNER = auto()


@dataclass(frozen=True)
class Rule:
    """`path` overrides path parameters, each of which is otherwise its own placeholder."""

    access: Access
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: dict | None = None


PUBLIC, USER, MEMBER, OWNER = Access
SCOPE = {"scope": "<property_id>"}
SCOPE_AND_DATES = {**SCOPE, "from": format_day(-1), "to": format_day(30)}
PROPERTY = {"property_id": "<property_id>"}
UNIT = {**PROPERTY, "unit_id": "<unit_id>"}
NEW_UNIT = {"id": "<new_unit_id>", "name": "Annex", "max_guests": 2}
FREE_STAY = build_stay(FREE_DAY_OFFSET)
BLOCK = {"unit_ids": ["<unit_id>"], "reason": "maintenance", **build_period(FREE_DAY_OFFSET)}
GUEST = {"guest_name": "Marta Ruiz", "guest_phone": "+34612345678", "room_revenue": "100"}
ASSIGNMENT = {"role": "staff", "property_ids": ["<property_id>"]}
IMPORT_OPTIONS = {
    "new_units": [{**NEW_UNIT, "property_id": "<new_property_id>", "property_name": "Villa Nova"}],
    "unit_mapping": {"Room": ["<new_unit_id>", "<unit_id>"]},
}

RULES = {
    "GET /health": Rule(PUBLIC),
    "GET /auth/sign-in": Rule(PUBLIC, query=SIGN_IN_PARAMETERS),
    "POST /auth/code": Rule(PUBLIC, body={**SIGN_IN_PARAMETERS, "email": "<email>"}),
    "POST /auth/verify": Rule(PUBLIC, body={"request_id": "<new_org_id>", "code": "000000"}),
    "POST /auth/token": Rule(PUBLIC, body={"code": "unknown", "code_verifier": CODE_VERIFIER}),
    "POST /auth/refresh": Rule(PUBLIC, body={"refresh_token": "unknown"}),
    "POST /auth/logout": Rule(PUBLIC, body={"refresh_token": "unknown"}),
    "GET /calendar-feeds/{secret}.ics": Rule(PUBLIC, path={"secret": "unknown"}),
    "GET /me": Rule(USER),
    "PATCH /me": Rule(USER, body={"name": "Ana"}),
    "DELETE /me": Rule(USER, body={"confirmation": ""}),
    "GET /me/deletion-plan": Rule(USER),
    "GET /currencies": Rule(USER),
    "GET /timezones": Rule(USER),
    "GET /orgs": Rule(USER),
    "POST /orgs": Rule(
        USER, body={"id": "<new_org_id>", "name": "Sol", "currency": "EUR", "timezone": "UTC"}
    ),
    "PATCH /orgs/{org_id}": Rule(OWNER, body={"name": "Sol"}),
    "POST /orgs/{org_id}/leave": Rule(MEMBER),
    "GET /members": Rule(OWNER),
    "POST /members": Rule(OWNER, body={"email": "<email>", **ASSIGNMENT}),
    "POST /members/{member_id}/resend": Rule(OWNER),
    "PATCH /members/{member_id}": Rule(OWNER, body=ASSIGNMENT),
    "DELETE /members/{member_id}": Rule(OWNER),
    "GET /properties": Rule(MEMBER),
    "POST /properties": Rule(
        OWNER, body={"id": "<new_property_id>", "name": "Sol", "units": [NEW_UNIT]}
    ),
    "PATCH /properties/{property_id}": Rule(OWNER, body={"name": "Sol"}),
    "DELETE /properties/{property_id}": Rule(OWNER, path={"property_id": "<empty_property_id>"}),
    "GET /units": Rule(MEMBER, query=SCOPE),
    "POST /units": Rule(OWNER, body={**PROPERTY, **NEW_UNIT}),
    "POST /units/batch": Rule(OWNER, body={**PROPERTY, "units": [NEW_UNIT]}),
    "PATCH /units/{unit_id}": Rule(OWNER, body={**PROPERTY, "name": "Annex"}),
    "DELETE /units/{unit_id}": Rule(OWNER, path={"unit_id": "<empty_unit_id>"}),
    "POST /units/{unit_id}/calendar-feed": Rule(OWNER),
    "DELETE /units/{unit_id}/calendar-feed": Rule(OWNER),
    "GET /bookings": Rule(MEMBER, query={**SCOPE, "search_query": "guest"}),
    "POST /bookings": Rule(MEMBER, body={"id": "<new_booking_id>", **UNIT, **GUEST, **FREE_STAY}),
    "GET /bookings/frontdesk": Rule(MEMBER, query=SCOPE),
    "GET /bookings/{booking_id}": Rule(MEMBER),
    "PATCH /bookings/{booking_id}": Rule(MEMBER, body={"version": 1, **UNIT, **FREE_STAY}),
    "DELETE /bookings/{booking_id}": Rule(MEMBER),
    "POST /bookings/{booking_id}/transition": Rule(MEMBER, body={"to_status": "confirmed"}),
    "POST /bookings/{booking_id}/undo": Rule(
        MEMBER, path={"booking_id": "<other_booking_id>"}, body={"version": 2}
    ),
    "POST /bookings/{booking_id}/move": Rule(
        MEMBER, body={"unit_id": "<other_unit_id>", "swap_booking_id": "<other_booking_id>"}
    ),
    "GET /guests": Rule(MEMBER, query={"search_query": "guest"}),
    "GET /blocks": Rule(MEMBER, query=SCOPE_AND_DATES),
    "POST /blocks": Rule(MEMBER, body={"id": "<new_block_id>", **PROPERTY, **BLOCK}),
    "GET /blocks/{block_id}": Rule(MEMBER),
    "PATCH /blocks/{block_id}": Rule(MEMBER, body={**PROPERTY, **BLOCK}),
    "DELETE /blocks/{block_id}": Rule(MEMBER),
    "GET /availability": Rule(
        MEMBER, query={**SCOPE_AND_DATES, "exclude_booking_id": "<booking_id>"}
    ),
    "GET /calendar": Rule(MEMBER, query=SCOPE_AND_DATES),
    "GET /stats": Rule(MEMBER, query=SCOPE),
    "GET /stats/performance": Rule(MEMBER, query=SCOPE),
    "GET /revenue/daily": Rule(MEMBER, query=SCOPE),
    "GET /revenue/monthly": Rule(MEMBER, query=SCOPE),
    "GET /events": Rule(MEMBER, query=SCOPE),
    "GET /exports/bookings.csv": Rule(MEMBER, query=SCOPE),
    "GET /exports/revenue.csv": Rule(MEMBER, query=SCOPE),
    "POST /imports": Rule(OWNER, body=IMPORT_OPTIONS),
    "PUT /statements/subscription": Rule(OWNER, body={"enabled": True}),
}


def list_operations(*access_levels):
    return [operation for operation, rule in RULES.items() if rule.access in access_levels]
