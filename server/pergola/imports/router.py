from typing import Annotated

from fastapi import APIRouter, Form, Request, Response, UploadFile
from pydantic import Json

from pergola.access import OwnerDependency
from pergola.database import SessionDependency
from pergola.dates import get_now
from pergola.imports.limits import MAX_FILE_BYTES, validate_size
from pergola.imports.responses import ImportReport
from pergola.imports.schemas import ImportOptions
from pergola.imports.worker import ImportJob, run_import

router = APIRouter(tags=["imports"])


# The margin holds the options, and lets a file just over the limit get the specific error.
@router.post("/imports", response_model=ImportReport, max_body_size=2 * MAX_FILE_BYTES)
async def import_bookings(
    request: Request,
    session: SessionDependency,
    caller: OwnerDependency,
    file: UploadFile,
    options: Annotated[Json[ImportOptions] | None, Form()] = None,
) -> Response:
    """Import bookings from a CSV, XLSX or XLS file, or with `dry_run`, preview the import."""
    # The import has its own connection, so the request's returns to the pool.
    await session.close()
    validate_size(file.size or 0)
    job = ImportJob(
        content=await file.read(),
        options=options or ImportOptions(),
        caller=caller,
        now=get_now(),
        settings=request.app.state.settings,
    )
    return await run_import(job)
