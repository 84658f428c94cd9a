import os
import shutil
import subprocess
from pathlib import Path

# PostgreSQL refuses to run as root.
SYSTEM_USER = "postgres" if hasattr(os, "geteuid") and os.geteuid() == 0 else None


class ScratchCluster:
    """A PostgreSQL cluster in `directory` that listens only on a Unix socket there."""

    def __init__(self, directory):
        self.directory = directory
        self.program_directory = Path(
            subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        )
        if SYSTEM_USER:
            shutil.chown(directory, SYSTEM_USER)
        self.run_program(
            "initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync", "data"
        )

    def get_url(self, database_name):
        return f"postgresql://postgres@/{database_name}?host={self.directory}"

    def start(self):
        options = f"--options=-h '' -k {self.directory}"
        self.run_program("pg_ctl", "start", "--pgdata=data", "--log=postgres.log", options)

    def kill(self):
        """Stop without a checkpoint, so that the next start runs crash recovery."""
        self.run_program("pg_ctl", "stop", "--pgdata=data", "--mode=immediate")

    def is_running(self):
        return Path(self.directory, "data", "postmaster.pid").exists()

    def run_program(self, name, *arguments):
        command = [self.program_directory / name, *arguments]
        subprocess.run(command, cwd=self.directory, user=SYSTEM_USER, check=True)
