import os
import shutil
import time
from pathlib import Path

import pytest

from dev.database import create_database, derive_database_url
from dev.environment import build_settings
from mantel.app import create_app
from mantel.database import db
from mantel.jobs.periodic import create_backup
from tests.device import download_export, get_error


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["backup", *arguments])


@pytest.fixture
def backup_directory(environment):
    directory = Path(environment["BACKUP_DIRECTORY"])
    shutil.rmtree(directory, ignore_errors=True)
    directory.mkdir()
    return directory


@pytest.fixture
def backup_path(app, owner, backup_directory):
    owner.upload_photo(owner.write_samples()["recipe"]["fields"]["photo_id"])
    return run_command(app, "create").output.strip()


@pytest.fixture
def empty_app(app, environment, tmp_path):
    """A second server, with an empty database and upload directory."""
    database_url = derive_database_url("_test_restore")
    create_database(database_url, reset=True)
    overrides = {"DATABASE_URL": database_url, "UPLOAD_DIRECTORY": str(tmp_path / "uploads")}
    empty_app = create_app(build_settings(environment | overrides))
    app.extensions["celery"].set_current()
    yield empty_app
    with empty_app.app_context():
        db.engine.dispose()


@pytest.fixture
def restore(owner, empty_app, backup_path):
    """Restore the backup on the second server, and point the owner's device at it."""

    def run():
        assert run_command(empty_app, "restore", backup_path).exit_code == 0
        empty_app.extensions["celery"].conf.task_always_eager = True
        empty_app.extensions["celery"].set_current()
        owner.app = empty_app

    return run


def test_restored_server_gives_the_same_export(owner, restore):
    expected = download_export(owner)

    restore()

    assert (download_export(owner.sign_in_elsewhere()), len(expected)) == (expected, 2)


def test_device_that_was_ahead_gets_a_full_sync(owner, restore):
    restored_ids = set(owner.get_records())
    owner.write("task", title="After the backup")
    cursor = owner.pull()["cursor"]

    restore()

    page = owner.sign_in_elsewhere().pull(cursor)
    assert (page["is_full_sync"], {record["id"] for record in page["records"]}) == (True, restored_ids)


def test_session_revoked_after_the_backup_stays_revoked(owner, restore):
    owner.post("/api/auth/sign-out")

    restore()

    assert get_error(owner.get("records")) == (401, "session_revoked")


def test_restore_refuses_a_database_with_tables(app, backup_path):
    result = run_command(app, "restore", backup_path)

    assert (result.exit_code, "needs an empty one" in result.output) == (1, True)


def test_restore_refuses_a_truncated_file(empty_app, backup_path):
    os.truncate(backup_path, 2000)

    result = run_command(empty_app, "restore", backup_path)

    assert (result.exit_code, "not a complete Mantel backup" in result.output) == (1, True)


@pytest.mark.parametrize(("age_days", "is_kept"), [(13, True), (15, False)])
def test_daily_backup_keeps_14_days(app, backup_directory, age_days, is_kept):
    old_path = backup_directory / "mantel-20270101T030000Z.tar"
    old_path.touch()
    os.utime(old_path, (0, time.time() - age_days * 86_400))

    create_backup.apply(throw=True)

    assert old_path.exists() is is_kept


def test_failed_backup_leaves_the_directory_as_it_was(environment, backup_directory):
    old_path = backup_directory / "mantel-20270101T030000Z.tar"
    old_path.touch()
    os.utime(old_path, (0, 0))
    app = create_app(build_settings(environment | {"DATABASE_URL": derive_database_url("_missing")}))

    result = run_command(app, "create")

    assert (result.exit_code, list(backup_directory.iterdir())) == (1, [old_path])
