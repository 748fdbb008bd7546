from importlib import import_module
from pkgutil import walk_packages

from alembic import context
from sqlmodel import SQLModel

import tournelle
from tournelle.database import get_engine

# Importing a `models` module registers its tables in the metadata.
for module in walk_packages(tournelle.__path__, "tournelle."):
    if module.name.endswith(".models"):
        import_module(module.name)

with get_engine().connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
