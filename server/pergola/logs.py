"""The server's logger, and filters that keep secrets and guest details out of every log."""

import logging
import re
import traceback

# Matches a query string, and everything after the prefix of a calendar feed's secret path.
SENSITIVE_URL_PART_PATTERN = re.compile(r"\?.*|(?<=/calendar-feeds/).*")

logger = logging.getLogger("pergola")


def redact_request_target(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            SENSITIVE_URL_PART_PATTERN.sub("", value) if isinstance(value, str) else value
            for value in record.args
        )
    return True


def describe_exception(error: BaseException) -> str:
    """Return the type and any SQLSTATE. The message is omitted, as it may quote a guest's row."""
    sqlstate = getattr(error, "sqlstate", None)
    name = f"{type(error).__module__}.{type(error).__qualname__}"
    return f"{name} (SQLSTATE {sqlstate})" if sqlstate else name


def format_traceback(error: BaseException) -> str:
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else (error.__cause__,)
    return "".join(
        [
            *(f"{format_traceback(cause)}\n\n" for cause in causes if cause),
            "Traceback (most recent call last):\n",
            *traceback.format_tb(error.__traceback__),
            describe_exception(error),
        ]
    )


def redact_exception(record: logging.LogRecord) -> bool:
    if record.exc_info and record.exc_info[1]:
        record.exc_text = format_traceback(record.exc_info[1])
        record.exc_info = None
    return True


def install_log_filters() -> None:
    logging.getLogger("uvicorn.access").addFilter(redact_request_target)
    logging.getLogger("uvicorn.error").addFilter(redact_exception)
    logger.addFilter(redact_exception)
