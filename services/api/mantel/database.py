"""The SQLAlchemy extension, the declarative base of all models, and the request's transaction."""

from collections.abc import Callable, Iterable
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from flask import Flask, Response, g
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    CursorResult,
    DateTime,
    Executable,
    MetaData,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
)
from sqlalchemy.orm import DeclarativeBase


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text()}


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def register_transaction_hooks(app: Flask) -> None:
    app.after_request(commit_successful_request)


def commit_successful_request(response: Response) -> Response:
    """Commit the request's transaction if it succeeded. Otherwise teardown rolls it back."""
    if response.status_code < 400:
        commit_transaction()
    return response


def commit_transaction() -> None:
    db.session.commit()
    for callback in g.pop("commit_callbacks", ()):
        callback()


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer a side effect that a rollback could not undo, such as queuing a job or removing a file."""
    g.setdefault("commit_callbacks", []).append(callback)


def begin_snapshot() -> None:
    """Make the transaction read one snapshot. It must not have run a statement yet."""
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def execute_statement(statement: Executable, **parameters: object) -> CursorResult[*tuple[Any, ...]]:
    """Run a statement that was built once, in the current transaction and without the ORM.

    Push and pull use this, because building a statement costs more than running it.
    """
    return db.session.connection().execute(statement, parameters)


def match_any(column: SQLColumnExpression[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Return `column = ANY(:ids)`, which is one statement and one parameter for any number of ids."""
    return column == any_(bindparam(None, list(ids), ARRAY(Uuid)))


def match_ids_parameter(column: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """Like match_any, for a statement that is built once and is given `ids` when it runs."""
    return column == any_(bindparam("ids", type_=ARRAY(Uuid)))
