"""Runs each import in a process of its own, with its own database connection.

An import is seconds of Python code, which in a thread would hold the GIL against every other
request. A process also returns its memory when it ends, and contains the workbook reader, which
aborts when it cannot allocate a sheet.
"""

import asyncio
import gc
import multiprocessing
import sys
from collections.abc import Iterator
from concurrent.futures import ProcessPoolExecutor, ThreadPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from contextlib import contextmanager
from dataclasses import dataclass, replace
from datetime import datetime

from fastapi import Response
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller, reload_caller
from pergola.config import DatabaseSettings
from pergola.database import BULK_COMMAND_TIMEOUT_SECONDS, create_engine
from pergola.error_handlers import create_error_response
from pergola.errors import ApiError
from pergola.imports.files.sheets import is_workbook
from pergola.imports.files.tables import Table, read_table
from pergola.imports.limits import create_sheet_size_error
from pergola.imports.responses import ImportReport
from pergola.imports.schemas import ImportOptions
from pergola.imports.service import import_table

MAX_CONCURRENT_IMPORT_COUNT = 2
MAX_READER_MEMORY_BYTES = 400 * 1024 * 1024

# Each thread starts one process and waits for it; further imports queue.
SUPERVISOR_THREADS = ThreadPoolExecutor(MAX_CONCURRENT_IMPORT_COUNT, "import")


@dataclass(frozen=True)
class ImportJob:
    content: bytes
    options: ImportOptions
    caller: Caller
    now: datetime
    settings: DatabaseSettings


async def run_import(job: ImportJob) -> Response:
    return await asyncio.wrap_future(SUPERVISOR_THREADS.submit(supervise_process, job))


def supervise_process(job: ImportJob) -> Response:
    # A fork server imports this module once, instead of once per process. Windows has none.
    multiprocessing.set_forkserver_preload([__name__])
    context = multiprocessing.get_context("forkserver" if sys.platform == "linux" else "spawn")
    with ProcessPoolExecutor(max_workers=1, mp_context=context) as executor:
        try:
            return executor.submit(execute_job, job).result()
        except BrokenProcessPool as error:
            if is_workbook(job.content):
                raise create_sheet_size_error() from error
            raise


def execute_job(job: ImportJob) -> Response:
    """Return a finished response, so that the server's process has no report to serialise."""
    # The garbage collector then skips the modules' objects, whose pages stay shared.
    gc.freeze()
    try:
        with limit_memory(MAX_READER_MEMORY_BYTES):
            table = read_table(
                job.content, timezone=job.caller.timezone, sheet_name=job.options.sheet_name
            )
        report = asyncio.run(import_in_transaction(table, job))
    except ApiError as error:
        return create_error_response(error.status_code, error.body)
    return Response(report.model_dump_json(), media_type="application/json")


async def import_in_transaction(table: Table, job: ImportJob) -> ImportReport:
    engine = create_engine(job.settings, command_timeout=BULK_COMMAND_TIMEOUT_SECONDS)
    try:
        async with AsyncSession(engine) as session:
            # Access or the currency may have changed while the job was queued.
            caller = await reload_caller(session, job.caller, is_exclusive=False)
            caller.require_owner()
            # The rows are judged as of the request, like the timestamps from `job.now`.
            caller = replace(caller, today=job.caller.today)
            report = await import_table(
                session, table, options=job.options, caller=caller, now=job.now
            )
            await (session.rollback() if job.options.dry_run else session.commit())
            return report
    finally:
        await engine.dispose()


@contextmanager
def limit_memory(byte_count: int) -> Iterator[None]:
    """Limit this process's heap. Only Linux enforces such a limit."""
    if sys.platform != "linux":
        yield
        return
    import resource

    previous_limits = resource.getrlimit(resource.RLIMIT_DATA)
    resource.setrlimit(resource.RLIMIT_DATA, (byte_count, previous_limits[1]))
    try:
        yield
    except MemoryError as error:
        raise create_sheet_size_error() from error
    finally:
        resource.setrlimit(resource.RLIMIT_DATA, previous_limits)
