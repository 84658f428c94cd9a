import logging
import traceback
from typing import Any

import psycopg


class RedactingFormatter(logging.Formatter):
    """Formats tracebacks without exception messages, which can quote rows or request bodies."""

    def format(self, record: logging.LogRecord) -> str:
        # Another handler's formatter may have cached the unredacted traceback on the record.
        record.exc_text = None
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        return "\nCaused by ".join(
            f"{describe_exception(exception)}\n{format_frames(exception)}"
            for exception in list_exception_chain(exc_info[1])
        )


class HandshakeFilter(logging.Filter):
    """Drops uvicorn's WebSocket handshake lines, which quote the URL and the client address."""

    def filter(self, record: logging.LogRecord) -> bool:
        return '"WebSocket %s"' not in str(record.msg)


def list_exception_chain(exception: BaseException | None) -> list[BaseException]:
    chain: list[BaseException] = []
    while exception is not None and exception not in chain:
        chain.append(exception)
        exception = exception.__cause__ or exception.__context__
    return chain


def describe_exception(exception: BaseException) -> str:
    name = f"{type(exception).__module__}.{type(exception).__qualname__}"
    if isinstance(exception, psycopg.Error) and exception.sqlstate:
        return f"{name} sqlstate={exception.sqlstate} constraint={exception.diag.constraint_name}"
    return name


def format_frames(exception: BaseException) -> str:
    return "".join(traceback.format_tb(exception.__traceback__)).rstrip()
