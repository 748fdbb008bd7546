from importlib import import_module

from alembic import context
from sqlmodel import SQLModel

from tournelle.database import get_engine
from tournelle.worker import TASK_MODULES

# The routers and the tasks import every table, which registers it in the metadata.
for module_name in ["tournelle.main", *TASK_MODULES]:
    import_module(module_name)

with get_engine().connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
