import os
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]


@contextmanager
def run_python(arguments, variables, log_file):
    """Run Python in server/ until the block ends. pytest shows its output after a failure."""
    with log_file.open("w") as log:
        process = subprocess.Popen(
            [sys.executable, *arguments],
            cwd=SERVER_DIRECTORY,
            env=os.environ | variables,
            stdout=log,
            stderr=subprocess.STDOUT,
        )
        try:
            yield process
        finally:
            process.terminate()
            process.wait()
            print(log_file.read_text())
