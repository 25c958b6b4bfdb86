from alembic import command
from sqlalchemy import text

from seamline.migrations import build_alembic_config, upgrade_database
from seamline.models import metadata

# Alembic's comparison skips check constraints, index predicates and enum values.
SCHEMA_DEFINITIONS = text(
    """
    SELECT replace(definition, :schema || '.', '') FROM (
        SELECT conname || ' ' || pg_get_constraintdef(oid) AS definition FROM pg_constraint
        WHERE connamespace = CAST(:schema AS text)::regnamespace
        UNION ALL
        SELECT indexdef FROM pg_indexes WHERE schemaname = :schema
        UNION ALL
        SELECT typname || ' ' || enumlabel FROM pg_enum JOIN pg_type ON pg_type.oid = enumtypid
        WHERE typnamespace = CAST(:schema AS text)::regnamespace
    ) AS definitions WHERE definition NOT LIKE '%alembic_version%'
    """
)


def test_migrations_match_the_models(database_url):
    command.check(build_alembic_config(database_url))


def test_migrations_create_the_constraints_indexes_and_enums_of_the_models(engine):
    with engine.connect() as connection:
        migrated = set(connection.scalars(SCHEMA_DEFINITIONS, {"schema": "public"}))
        connection.execute(text("CREATE SCHEMA expected; SET LOCAL search_path = expected, public"))
        metadata.create_all(connection, checkfirst=False)
        expected = set(connection.scalars(SCHEMA_DEFINITIONS, {"schema": "expected"}))

    assert migrated == expected


def test_upgrading_a_current_database_keeps_its_data(database_url, factory, manager_client):
    product = factory.create_product()

    upgrade_database(database_url)

    assert manager_client.get("/product", params={"id": product.id}).status_code == 200
