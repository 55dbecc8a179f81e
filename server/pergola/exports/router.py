from collections.abc import AsyncIterator
from functools import partial
from http import HTTPStatus
from tempfile import TemporaryFile
from typing import IO, Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request, Response
from fastapi.responses import StreamingResponse

from pergola.access import CallerDependency, OwnerDependency, ScopeParameter
from pergola.database import SessionDependency, use_bulk_pool
from pergola.dates import MAX_DATE, MIN_DATE, ONE_DAY, DateRange
from pergola.exports import calendar_feeds
from pergola.exports.bookings_csv import generate_bookings_csv
from pergola.exports.revenue_csv import encode_revenue_csv
from pergola.inventory.date_ranges import parse_date_range
from pergola.schemas import CalendarDate, ResponseModel
from pergola.stats.dependencies import AnalyticsScope, YearParameter, begin_snapshot
from pergola.stats.revenue import load_monthly_revenue

ALL_DATES = DateRange(MIN_DATE, MAX_DATE + ONE_DAY)
CHUNK_BYTE_COUNT = 256 * 1024

router = APIRouter(tags=["exports"])


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


class CalendarResponse(Response):
    media_type = "text/calendar"


class CalendarFeed(ResponseModel):
    url: str


async def open_temporary_file() -> AsyncIterator[IO[bytes]]:
    with TemporaryFile() as file:
        yield file


def build_download_headers(file_name: str) -> dict[str, str]:
    return {"Content-Disposition": f'attachment; filename="{file_name}"'}


@router.get(
    "/exports/bookings.csv",
    response_class=CsvResponse,
    dependencies=[Depends(use_bulk_pool), Depends(begin_snapshot)],
)
async def export_bookings(
    *,
    session: SessionDependency,
    caller: CallerDependency,
    file: Annotated[IO[bytes], Depends(open_temporary_file)],
    scope: ScopeParameter = "all",
    from_date: Annotated[CalendarDate | None, Query(alias="from")] = None,
    to_date: Annotated[CalendarDate | None, Query(alias="to")] = None,
) -> CsvResponse:
    """Export the bookings of every status. `from` and `to` (exclusive) filter on `check_in`."""
    dates = parse_date_range(
        from_date or ALL_DATES.start,
        to_date or ALL_DATES.end,
        end_field="to",
        max_night_count=ALL_DATES.night_count,
    )
    # Buffering on disk releases the database connection before a slow download starts.
    async for chunk in generate_bookings_csv(
        session, caller=caller, property_ids=caller.resolve_scope(scope), dates=dates
    ):
        file.write(chunk)
    file.seek(0)
    return CsvResponse(
        iter(partial(file.read, CHUNK_BYTE_COUNT), b""),
        headers=build_download_headers(f"pergola-bookings-{caller.today}.csv"),
    )


@router.get("/exports/revenue.csv", response_class=CsvResponse)
async def export_revenue(
    session: SessionDependency,
    caller: CallerDependency,
    property_ids: AnalyticsScope,
    year: YearParameter = None,
) -> CsvResponse:
    """Export the months of `GET /revenue/monthly`."""
    year = year or caller.today.year
    revenue = await load_monthly_revenue(
        session, caller=caller, property_ids=property_ids, year=year
    )
    return CsvResponse(
        [encode_revenue_csv(revenue)], headers=build_download_headers(f"pergola-revenue-{year}.csv")
    )


@router.post("/units/{unit_id}/calendar-feed", status_code=HTTPStatus.CREATED)
async def create_calendar_feed(
    request: Request, session: SessionDependency, owner: OwnerDependency, unit_id: UUID
) -> CalendarFeed:
    """Create or replace the unit's link. Only its hash is stored, so it cannot be read again."""
    secret = await calendar_feeds.create_feed_secret(session, caller=owner, unit_id=unit_id)
    path = request.app.url_path_for("get_calendar_feed", secret=secret)
    return CalendarFeed(url=request.app.state.settings.public_url.rstrip("/") + path)


@router.delete("/units/{unit_id}/calendar-feed", status_code=HTTPStatus.NO_CONTENT)
async def delete_calendar_feed(
    session: SessionDependency, owner: OwnerDependency, unit_id: UUID
) -> None:
    await calendar_feeds.save_secret_hash(session, caller=owner, unit_id=unit_id, secret_hash=None)


@router.get("/calendar-feeds/{secret}.ics", response_class=CalendarResponse)
async def get_calendar_feed(session: SessionDependency, secret: str) -> CalendarResponse:
    """List the unit's held nights, with no guest data. The secret is the only credential."""
    content = await calendar_feeds.render_feed(session, secret=secret)
    return CalendarResponse(content, headers={"Cache-Control": "no-store"})
