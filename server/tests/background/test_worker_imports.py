import subprocess
import sys

from dev.paths import SERVER_DIRECTORY
from winchline.metadata import metadata

SCRIPT = """
import winchline.background.celery_app
from winchline.core.database import Base
print(*Base.metadata.tables)
"""


def test_worker_registers_every_table():
    # A new process, because this one has already imported every model.
    output = subprocess.check_output(
        [sys.executable, "-c", SCRIPT], cwd=SERVER_DIRECTORY, text=True
    )

    assert set(output.split()) == set(metadata.tables)
