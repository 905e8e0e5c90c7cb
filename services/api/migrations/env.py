from alembic import context
from sqlalchemy import NullPool, create_engine

import mantel.app  # noqa: F401 (imports every model)
from mantel.config import DatabaseSettings
from mantel.database import Base


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    # In development, Celery's broker keeps its tables in the same database.
    return not (object_type == "table" and str(name).startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, include_name=is_application_object)
    with context.begin_transaction():
        context.run_migrations()
