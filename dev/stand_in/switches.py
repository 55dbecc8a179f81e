"""Forces the failures that the app must handle."""

import asyncio
from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import APIRouter, Depends, Request
from pydantic import Field

from dev.stand_in.store import Store, StoreDependency
from pergola.errors import ApiError, ConflictError
from pergola.inventory.conflicts import describe_booking
from pergola.schemas import RequestModel

Delay = Annotated[float, Field(ge=0, le=600)]

router = APIRouter(include_in_schema=False)


class Switches(RequestModel):
    # 401 until the next refresh or sign-in.
    access_token_expired: bool = False
    # 401 from /auth/refresh until the next sign-in.
    refresh_token_expired: bool = False
    # 409 on every write, naming the first booking.
    conflict: bool = False
    # 500 on every call that needs a token.
    server_error: bool = False
    read_delay_seconds: Delay = 0
    # The write is saved before the delay, as when a response is lost.
    write_delay_seconds: Delay = 0


class ForcedServerError(ApiError):
    status_code = 500


@router.get("/switches")
async def get_switches(request: Request) -> Switches:
    switches: Switches = request.app.state.switches
    return switches


SwitchesDependency = Annotated[Switches, Depends(get_switches)]


@router.put("/switches")
async def set_switches(request: Request, body: Switches) -> Switches:
    """Replace all switches, so an empty object turns them off."""
    request.app.state.switches = body
    return body


def build_conflict_error(store: Store) -> ConflictError:
    conflicts = (
        describe_booking(booking, unit_name=org.get_unit(booking.unit_id).name)
        for org in store.orgs
        for booking in org.bookings
    )
    return ConflictError("overlap", "the conflict switch is on", conflict=next(conflicts, None))


async def apply_switches(
    request: Request, switches: SwitchesDependency, store: StoreDependency
) -> AsyncIterator[None]:
    is_write = request.method != "GET"
    if switches.server_error:
        raise ForcedServerError("internal_error", "the server_error switch is on")
    if switches.conflict and is_write:
        raise build_conflict_error(store)
    yield
    await asyncio.sleep(switches.write_delay_seconds if is_write else switches.read_delay_seconds)
