import socket
import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(operation, thread_count):
    """Start `operation(index)` on every thread at once, and return the results."""
    barrier = Barrier(thread_count)

    def run(index):
        barrier.wait()
        return operation(index)

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(run, range(thread_count)))


def wait_until(condition, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        assert time.monotonic() < deadline, f"condition not met in {timeout_seconds} seconds"
        time.sleep(0.05)
    return result


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0
