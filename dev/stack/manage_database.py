"""Database commands of a development stack. They act on DATABASE_URL.

prepare admin|demo  Create, migrate and seed the database, then print an admin token.
execute STATEMENT   Run one SQL statement and print its rows as JSON.
drop                Drop the database.
"""

import json
import os
import re
import sys
from typing import NoReturn

SETUP_ERROR_EXIT_CODE = 3


def exit_with_setup_error(message: str) -> NoReturn:
    print(message, file=sys.stderr)
    sys.exit(SETUP_ERROR_EXIT_CODE)


try:
    import psycopg
    from psycopg import sql
    from psycopg.conninfo import conninfo_to_dict

    import seamline  # noqa: F401
except ModuleNotFoundError:
    exit_with_setup_error(
        "The server's packages are not installed: run `poetry -C server install`."
    )


def connect_to_database(database_url: str, **overrides: str) -> psycopg.Connection:
    return psycopg.connect(
        psycopg.conninfo.make_conninfo(database_url, connect_timeout=10, **overrides),
        autocommit=True,
    )


def get_database_name(database_url: str) -> str:
    return str(conninfo_to_dict(database_url).get("dbname", ""))


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_database(database_url, dbname="postgres") as connection:
        query = "SELECT FROM pg_database WHERE datname = %s"
        if connection.execute(query, [name]).rowcount == 0:
            statement = "CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'"
            connection.execute(sql.SQL(statement).format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_database(database_url, dbname="postgres") as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(name))


def execute_statement(database_url: str, statement: str) -> str:
    with connect_to_database(database_url) as connection:
        cursor = connection.execute(statement.encode())
        return json.dumps(cursor.fetchall() if cursor.description else [], default=str)


def run_command(database_url: str, arguments: list[str]) -> None:
    match arguments:
        case ["prepare", ("admin" | "demo") as seed]:
            create_database_if_missing(database_url)
            # Imported here because the other commands do not need the slow imports.
            from dev.stack.seed_database import seed_database

            print(seed_database(loads_demo=seed == "demo"))
        case ["execute", statement]:
            print(execute_statement(database_url, statement))
        case ["drop"]:
            drop_database(database_url)
        case _:
            sys.exit(__doc__)


def main() -> None:
    # libpq does not accept SQLAlchemy's driver suffix.
    database_url = re.sub(r"\+\w+://", "://", os.environ["DATABASE_URL"], count=1)
    try:
        run_command(database_url, sys.argv[1:])
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        exit_with_setup_error(
            "PostgreSQL is not available: start it, or set DATABASE_URL to a server "
            f"where you may create databases ({str(error).splitlines()[0]})."
        )


if __name__ == "__main__":
    main()
