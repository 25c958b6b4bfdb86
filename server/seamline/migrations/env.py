from alembic import context

from seamline.config import DatabaseSettings
from seamline.database import create_sync_engine
from seamline.models import metadata

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_sync_engine(database_url)
try:
    with engine.begin() as connection:
        context.configure(connection=connection, target_metadata=metadata)
        context.run_migrations()
finally:
    engine.dispose()
