from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from pergola.access import CallerDependency, ScopeParameter
from pergola.database import SessionDependency
from pergola.dates import MAX_DATE, MIN_DATE

YearParameter = Annotated[
    int | None, Query(ge=MIN_DATE.year, le=MAX_DATE.year, description="Default: this year.")
]


async def begin_snapshot(session: SessionDependency) -> None:
    """Make all statements of the transaction see the same data. It must precede the first one."""
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


async def resolve_analytics_scope(
    caller: CallerDependency, scope: ScopeParameter = "all"
) -> list[UUID]:
    """Return the property ids in `scope`. Staff read analytics for one property at a time."""
    property_ids = caller.resolve_scope(scope)
    if len(property_ids) != 1:
        caller.require_owner()
    return property_ids


AnalyticsScope = Annotated[list[UUID], Depends(resolve_analytics_scope)]
