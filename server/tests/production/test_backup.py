import os
import subprocess
import time

import pytest

from dev.production_server import SERVER_DIRECTORY

pytestmark = pytest.mark.faults

SECONDS_PER_DAY = 24 * 60 * 60


def run_backup(database_url, output_directory):
    command = [SERVER_DIRECTORY / "deploy" / "backup.sh", database_url, output_directory]
    # UTC has no daylight saving, so a dump's age in days is exact.
    return subprocess.run(command, env={**os.environ, "TZ": "UTC"}, timeout=120)


def create_dump(output_directory, *, age_days):
    path = output_directory / "iscrivo-old.dump"
    path.touch()
    modified_at = time.time() - age_days * SECONDS_PER_DAY
    os.utime(path, (modified_at, modified_at))
    return path


def test_dump_is_readable_by_its_owner_only(database_url, tmp_path):
    run_backup(database_url, tmp_path)

    (path,) = tmp_path.glob("iscrivo-*.dump")
    assert path.stat().st_mode & 0o777 == 0o600


@pytest.mark.parametrize(("age_days", "is_kept"), [(29, True), (30, False)])
def test_dump_expires_after_30_days(database_url, tmp_path, age_days, is_kept):
    path = create_dump(tmp_path, age_days=age_days)

    run_backup(database_url, tmp_path)

    assert path.exists() is is_kept


def test_failed_backup_still_deletes_expired_dumps(tmp_path):
    path = create_dump(tmp_path, age_days=30)

    result = run_backup(f"postgresql:///iscrivo?host={tmp_path}", tmp_path)

    assert result.returncode != 0
    assert not path.exists()
