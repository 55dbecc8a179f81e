"""Calls every operation of openapi.json as each caller who must not reach a property's records."""

import pytest

from pergola.members.models import MemberRole
from pergola.routes import create_api
from tests.factories import create_booking
from tests.reliability.access_rules import FREE_STAY, RULES, Access, list_operations
from tests.reliability.api_requests import (
    build_request,
    build_template,
    has_id,
    list_fields,
    list_id_placeholders,
    send_request,
)
from tests.reliability.records import Tenant, create_records

HIDDEN_LABEL = "confidential"
HIDDEN_AMOUNT = "7654.32"
ORG_OPERATIONS = list_operations(Access.MEMBER, Access.OWNER)
SIGNED_IN_OPERATIONS = list_operations(Access.USER, Access.MEMBER, Access.OWNER)
READ_OPERATIONS = [operation for operation in SIGNED_IN_OPERATIONS if operation.startswith("GET")]


def list_id_cases(operations):
    return [(item, name) for item in operations for name in list_id_placeholders(item)]


@pytest.fixture(scope="module")
async def hidden(live_server):
    """The records that no other caller may read or change, and their owner."""
    owner = await live_server.accounts.create_owner()
    ids = await create_records(owner, label=HIDDEN_LABEL, room_revenue=HIDDEN_AMOUNT)
    # Takes the nights that the requests ask for, so that a missed check leaks through a conflict.
    unit = {"id": ids["unit_id"], "property_id": ids["property_id"]}
    await create_booking(owner, unit, guest_name=HIDDEN_LABEL, **FREE_STAY)
    return Tenant(owner, ids)


@pytest.fixture(scope="module")
def outsider(unchanging_tenant):
    return unchanging_tenant


@pytest.fixture(scope="module")
async def staff(live_server, hidden):
    """Staff of the hidden records' organisation, assigned to another property."""
    owner = await live_server.accounts.create_member(hidden.client.member.org_id, MemberRole.OWNER)
    ids = await create_records(owner, label="assigned")
    return Tenant(await live_server.accounts.create_staff(owner, [{"id": ids["property_id"]}]), ids)


@pytest.fixture(scope="module")
async def revoked_owner(live_server, hidden):
    owner = await live_server.accounts.create_member(hidden.client.member.org_id, MemberRole.OWNER)
    (await hidden.client.delete(f"/members/{owner.member.id}")).raise_for_status()
    return owner


@pytest.fixture(scope="module")
async def call_operation(hidden):
    """Return the status of a request, after checking that its response shows nothing hidden."""

    async def send_checked_request(client, operation, ids, **query):
        request = build_request(operation, ids)
        request["query"] |= query
        status, text = await send_request(client, operation, request)
        # Staff know their organisation's id, and an error may repeat an id of the request.
        unknown_ids = {value for value in hidden.ids.values() if value not in str(request)}
        for secret in {HIDDEN_LABEL, HIDDEN_AMOUNT, *unknown_ids} - {hidden.ids["org_id"]}:
            assert secret not in text
        return status

    return send_checked_request


def replace_id(ids, placeholder, hidden):
    return {**ids, placeholder: hidden.ids[placeholder.removeprefix("new_")]}


def test_every_operation_has_an_access_rule():
    paths = create_api().openapi()["paths"]

    assert {f"{method.upper()} {path}" for path in paths for method in paths[path]} == set(RULES)


@pytest.mark.parametrize("operation", RULES)
def test_rule_fills_every_id_field(operation):
    template = build_template(operation)

    for (location, name), schema in list_fields(operation).items():
        assert not has_id(schema) or "_id>" in str(template[location].get(name)), name


@pytest.mark.parametrize("operation", ORG_OPERATIONS)
async def test_permitted_caller_succeeds(accounts, tenant, operation):
    client = tenant.client
    if RULES[operation].access == Access.MEMBER:
        client = await accounts.create_staff(client, [{"id": tenant.ids["property_id"]}])

    status, text = await send_request(client, operation, build_request(operation, tenant.ids))

    assert status in {200, 201, 204}, text


@pytest.mark.parametrize("operation", SIGNED_IN_OPERATIONS)
async def test_anonymous_caller_is_a_401(accounts, hidden, call_operation, operation):
    client = accounts.create_anonymous()
    client.headers["X-Org-Id"] = hidden.ids["org_id"]

    assert await call_operation(client, operation, hidden.ids) == 401


@pytest.mark.parametrize("operation", ORG_OPERATIONS)
async def test_another_orgs_header_is_a_404(accounts, hidden, outsider, call_operation, operation):
    client = accounts.create_client(outsider.client.user, hidden.client.member)

    assert await call_operation(client, operation, hidden.ids) == 404


@pytest.mark.parametrize("operation", ORG_OPERATIONS)
async def test_revoked_member_is_a_403(hidden, revoked_owner, call_operation, operation):
    assert await call_operation(revoked_owner, operation, hidden.ids) == 403


@pytest.mark.parametrize("operation", list_operations(Access.OWNER))
async def test_staff_on_an_owner_operation_is_a_403(staff, call_operation, operation):
    assert await call_operation(staff.client, operation, staff.ids) == 403


@pytest.mark.parametrize(("operation", "placeholder"), list_id_cases(SIGNED_IN_OPERATIONS))
async def test_another_orgs_id_is_refused(hidden, outsider, call_operation, operation, placeholder):
    ids = replace_id(outsider.ids, placeholder, hidden)

    status = await call_operation(outsider.client, operation, ids)

    assert status == (409 if placeholder.startswith("new_") else 404)


@pytest.mark.parametrize(
    ("operation", "placeholder"),
    [case for case in list_id_cases(list_operations(Access.MEMBER)) if case[1] != "org_id"],
)
async def test_id_of_an_unassigned_property_is_refused(
    hidden, staff, call_operation, operation, placeholder
):
    ids = replace_id(staff.ids, placeholder, hidden)

    status = await call_operation(staff.client, operation, ids)

    assert status == (409 if placeholder.startswith("new_") else 403)


@pytest.mark.parametrize("operation", READ_OPERATIONS)
async def test_scope_all_shows_nothing_of_another_org(outsider, call_operation, operation):
    assert await call_operation(outsider.client, operation, outsider.ids, scope="all") == 200


@pytest.mark.parametrize("operation", [item for item in READ_OPERATIONS if item != "GET /members"])
async def test_scope_all_shows_nothing_of_an_unassigned_property(staff, call_operation, operation):
    assert await call_operation(staff.client, operation, staff.ids, scope="all") == 200
