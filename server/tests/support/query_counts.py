from collections.abc import Iterator
from contextlib import contextmanager

from fastapi import FastAPI
from sqlalchemy import event


@contextmanager
def record_statements(app: FastAPI) -> Iterator[list[str]]:
    """Collect the SQL that the app sends while the block runs."""
    statements: list[str] = []

    def record_statement(statement: str, **_arguments: object) -> None:
        statements.append(statement)

    listener = (app.state.engine.sync_engine, "before_cursor_execute", record_statement)
    event.listen(*listener, named=True)
    try:
        yield statements
    finally:
        event.remove(*listener)
