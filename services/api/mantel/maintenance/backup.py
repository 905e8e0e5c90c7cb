"""A backup is one tar file that holds a dump of the database, and the photos."""

import subprocess
import tarfile
import time
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

import click
from flask import Blueprint
from sqlalchemy import delete, func, inspect, select, update

from mantel.auth.models import DeviceSession, MailedLink
from mantel.config import get_settings
from mantel.database import db
from mantel.exports.models import Export
from mantel.files import get_photo_path, write_atomically
from mantel.households.models import Household
from mantel.photos.models import Photo

blueprint = Blueprint("backup", __name__)

DUMP_NAME = "database.dump"


@blueprint.cli.command("create")
def run_create_command() -> None:
    """Write a backup to BACKUP_DIRECTORY, and remove those past BACKUP_RETENTION_DAYS."""
    click.echo(create_backup())


@blueprint.cli.command("restore")
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def run_restore_command(path: Path) -> None:
    """Restore the backup at PATH into the empty database at DATABASE_URL, and into UPLOAD_DIRECTORY."""
    if inspect(db.engine).get_table_names():
        raise click.ClickException("The database at DATABASE_URL has tables; restore needs an empty one")
    try:
        restore_backup(path)
    except (tarfile.TarError, KeyError) as error:
        raise click.ClickException(f"path={path} is not a complete Mantel backup") from error
    click.echo("Restored. Every device must sign in again.")


def create_backup() -> Path:
    settings = get_settings()
    path = settings.backup_directory / f"mantel-{datetime.now(UTC):%Y%m%dT%H%M%SZ}.tar"
    with (
        write_atomically(path) as file,
        tarfile.open(fileobj=file, mode="w") as archive,
        TemporaryDirectory() as directory,
    ):
        # The dump comes first: a photo's file exists before its row does, so none is missed.
        dump_path = Path(directory) / DUMP_NAME
        run_postgresql_tool("pg_dump", "--format=custom", f"--file={dump_path}")
        archive.add(dump_path, DUMP_NAME)
        for photo_path in settings.upload_directory.glob("*/photos/*.jpg"):
            # Its household may be deleted while the backup runs.
            with suppress(FileNotFoundError):
                archive.add(photo_path, photo_path.relative_to(settings.upload_directory))
    remove_expired_backups()
    return path


def remove_expired_backups() -> None:
    settings = get_settings()
    oldest_mtime = time.time() - timedelta(days=settings.backup_retention_days).total_seconds()
    for pattern in ("mantel-*.tar", "*.tmp"):
        for path in settings.backup_directory.glob(pattern):
            if path.stat().st_mtime < oldest_mtime:
                path.unlink()


def restore_backup(path: Path) -> None:
    with tarfile.open(path) as archive, TemporaryDirectory() as directory:
        archive.extract(DUMP_NAME, directory, filter="data")
        photos = [entry for entry in archive.getmembers() if entry.name != DUMP_NAME]
        archive.extractall(get_settings().upload_directory, photos, filter="data")
        run_postgresql_tool(
            "pg_restore", "--single-transaction", "--no-owner", "--no-privileges", f"{directory}/{DUMP_NAME}"
        )
    reset_restored_state()


def reset_restored_state() -> None:
    # A new epoch makes every device download again. changed_at must exceed any that a device has seen.
    db.session.execute(
        update(Household).values(
            epoch=func.gen_random_uuid(),
            changed_at=func.greatest(Household.changed_at, func.date_trunc("milliseconds", func.now())),
        )
    )
    # The backup cannot tell which sessions were revoked, and which links were used, after it was made.
    for model in (DeviceSession, MailedLink, Export):
        db.session.execute(delete(model))
    for household_id, photo_id in db.session.execute(select(Photo.household_id, Photo.id)).all():
        if not get_photo_path(household_id, photo_id).exists():
            db.session.execute(delete(Photo).where(Photo.household_id == household_id, Photo.id == photo_id))
    db.session.commit()


def run_postgresql_tool(name: str, *arguments: str) -> None:
    # Not check=True, whose error quotes the command line and with it the database's password.
    result = subprocess.run([name, f"--dbname={get_settings().database_url}", *arguments], check=False)
    if result.returncode != 0:
        raise click.ClickException(f"{name} failed with returncode={result.returncode}")
