"""The `seamline` command."""

import argparse
import asyncio
import json
import os
import sys
from collections.abc import Sequence
from pathlib import Path
from uuid import uuid4

from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError

from seamline.config import DatabaseSettings, Settings
from seamline.database import open_session_factory
from seamline.enums import Role
from seamline.main import build_openapi_schema
from seamline.migrations import is_schema_current, upgrade_database
from seamline.staff import users
from seamline.staff.schemas import UserCreate, UserUpdate


def main(argv: Sequence[str] | None = None) -> None:
    arguments = _build_parser().parse_args(argv)
    try:
        arguments.run_command(arguments)
    except ValidationError as error:
        sys.exit("\n".join(f"{detail['loc'][0]}: {detail['msg']}" for detail in error.errors()))
    except OperationalError as error:
        sys.exit(f"Cannot use the database at DATABASE_URL: {error.orig}")
    except ProgrammingError as error:
        sys.exit(f"The database refused a statement. Has `seamline migrate` run?\n{error.orig}")


def _build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="seamline", description="Manage a Seamline server.")
    commands = parser.add_subparsers(dest="command", required=True)

    migrate = commands.add_parser("migrate", help="bring the database schema up to date")
    migrate.set_defaults(run_command=_migrate_database)

    check = commands.add_parser("check", help="check the settings and the database schema")
    check.set_defaults(run_command=_check_installation)

    create_admin = commands.add_parser(
        "create-admin", help="create an admin, or make the user with this address an active admin"
    )
    create_admin.add_argument("--email", required=True)
    create_admin.add_argument("--name", required=True)
    create_admin.set_defaults(run_command=_create_admin)

    export_openapi = commands.add_parser("export-openapi", help="write the OpenAPI document")
    export_openapi.add_argument("path", type=Path)
    export_openapi.set_defaults(run_command=_export_openapi)
    return parser


def _migrate_database(_: argparse.Namespace) -> None:
    upgrade_database(DatabaseSettings().database_url)
    print("The database is up to date.")


def _check_installation(_: argparse.Namespace) -> None:
    """With several workers, uvicorn replaces one that fails to start instead of exiting."""
    settings = Settings()
    directory = settings.photo_directory
    if not (directory.is_dir() and os.access(directory, os.W_OK)):
        sys.exit(f"PHOTO_DIRECTORY must be a writable directory: {directory}")
    if not is_schema_current(settings.database_url):
        sys.exit("The database schema is not this release's. Has `seamline migrate` run?")
    print("The settings are valid and the database is up to date.")


def _create_admin(arguments: argparse.Namespace) -> None:
    admin = UserCreate(display_name=arguments.name, email=arguments.email, role=Role.ADMIN)
    asyncio.run(_save_admin(DatabaseSettings().database_url, admin))
    print(f"{admin.email} can now sign in as an admin.")


async def _save_admin(database_url: str, admin: UserCreate) -> None:
    async with (
        open_session_factory(database_url) as session_factory,
        session_factory.begin() as session,
    ):
        user = await users.find_user_by_email(session, admin.email)
        if user is None:
            await users.create_user(session, uuid4(), admin)
        else:
            promotion = UserUpdate(base_version=user.version, role=Role.ADMIN, active=True)
            await users.update_user(session, user.id, promotion)


def _export_openapi(arguments: argparse.Namespace) -> None:
    document = json.dumps(build_openapi_schema(), indent=2, ensure_ascii=False)
    arguments.path.write_text(f"{document}\n", encoding="utf-8")
