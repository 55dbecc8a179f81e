import json
import re
from uuid import uuid4

from pergola.openapi import OPENAPI_PATH

CORE_PATH_PATTERN = re.compile(
    r"/(auth/.+|me|orgs|events|stats|revenue/.+|bookings/(frontdesk|\{\w+\}/transition))"
    r"|/(properties|units|members|bookings|blocks)(/\{\w+\})?"
)


def describe_operations(document):
    """Return the body and the successful response of each operation, by method and path."""
    return {
        (method, path): (
            operation.get("requestBody"),
            {
                status: response.get("content")
                for status, response in operation["responses"].items()
                if status.startswith("2")
            },
        )
        for path, operations in document["paths"].items()
        for method, operation in operations.items()
    }


SERVER_OPERATIONS = describe_operations(json.loads(OPENAPI_PATH.read_text()))


def test_each_served_route_has_the_servers_body_and_response(stand_in):
    operations = describe_operations(stand_in.openapi())

    assert operations == {route: SERVER_OPERATIONS.get(route) for route in operations}


def test_every_core_route_but_account_deletion_is_served(stand_in):
    core_routes = {route for route in SERVER_OPERATIONS if CORE_PATH_PATTERN.fullmatch(route[1])}

    assert core_routes - describe_operations(stand_in.openapi()).keys() == {("delete", "/me")}


async def test_every_other_route_of_the_server_answers_501(stand_in, client):
    routes = SERVER_OPERATIONS.keys() - describe_operations(stand_in.openapi()).keys()

    status_codes = {
        (await client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))).status_code
        for method, path in routes
    }

    assert status_codes == {501}


async def test_another_token_is_refused(client):
    response = await client.get("/me", headers={"Authorization": "Bearer other"})

    assert response.status_code == 401
