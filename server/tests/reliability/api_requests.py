"""Fills in the requests of `access_rules`, and sends them."""

import json
import re
from collections import defaultdict
from pathlib import Path
from urllib.parse import quote
from uuid import uuid4

from tests.reliability.access_rules import FREE_STAY, RULES

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
PLACEHOLDER_PATTERN = re.compile(r"<(\w+)>")
PATH_PARAMETER_PATTERN = re.compile(r"{(\w+)}")
IMPORT_FILE = (
    "guest_name,unit,check_in,check_out,room_revenue\n"
    f"Marta Ruiz,Room,{FREE_STAY['check_in']},{FREE_STAY['check_out']},100\n"
)


def build_template(operation):
    rule = RULES[operation]
    path = {name: f"<{name}>" for name in PATH_PARAMETER_PATTERN.findall(operation)}
    return {"path": path | rule.path, "query": rule.query, "body": rule.body}


def list_id_placeholders(operation):
    names = PLACEHOLDER_PATTERN.findall(json.dumps(build_template(operation)))
    return [name for name in names if name.endswith("_id")]


def build_request(operation, ids):
    """Return the operation's valid `path`, `query` and `body`, for the records in `ids`."""
    values = defaultdict(lambda: str(uuid4()), email=f"{uuid4().hex}@example.com", **ids)
    template = json.dumps(build_template(operation))
    return json.loads(PLACEHOLDER_PATTERN.sub(lambda m: values[m[1]], template))


def encode_body(operation, body):
    # `json.dumps` also writes NaN and lone surrogates, which the client's own encoder refuses.
    content = json.dumps(body)
    if operation == "POST /imports":
        return {"files": {"file": IMPORT_FILE.encode()}, "data": {"options": content}}
    return {} if body is None else {"content": content}


async def send_request(client, operation, request):
    """Return the status and the text of the response. An event stream is closed unread."""
    method, path_template = operation.split()
    path_values = {name: quote(value, safe="") for name, value in request["path"].items()}
    path = path_template.format(**path_values)
    body_options = encode_body(operation, request["body"])
    # A client address of its own keeps each request below the sign-in limit per client.
    headers = {"X-Forwarded-For": uuid4().hex}
    if "content" in body_options:
        headers["Content-Type"] = "application/json"
    async with client.stream(
        method,
        path,
        params=request["query"],
        headers=headers,
        **body_options,
    ) as response:
        if response.headers.get("Content-Type", "").startswith("text/event-stream"):
            return response.status_code, ""
        await response.aread()
        return response.status_code, response.text


def resolve_schema(schema):
    if "$ref" in schema:
        return OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


def list_fields(operation):
    """Return the operation's documented inputs as `{(location, name): schema}`, without headers."""
    method, path = operation.split()
    definition = OPENAPI["paths"][path][method.lower()]
    fields = {
        (parameter["in"], parameter["name"]): parameter["schema"]
        for parameter in definition.get("parameters", [])
        if parameter["in"] != "header"
    }
    for content in definition.get("requestBody", {}).get("content", {}).values():
        schema = resolve_schema(content["schema"].get("anyOf", [content["schema"]])[0])
        if operation == "POST /imports":
            schema = resolve_schema(schema["properties"]["options"]["anyOf"][0]["contentSchema"])
        fields |= {("body", name): value for name, value in schema["properties"].items()}
    return fields


def has_id(schema):
    if isinstance(schema, list):
        return any(map(has_id, schema))
    if not isinstance(schema, dict):
        return False
    return schema.get("format") == "uuid" or has_id(list(resolve_schema(schema).values()))
