import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import text

POLL_INTERVAL_SECONDS = 0.005


def wait_until(is_satisfied, timeout_seconds=20):
    deadline = time.monotonic() + timeout_seconds
    while not is_satisfied():
        assert time.monotonic() < deadline, f"The condition was false for {timeout_seconds} s"
        time.sleep(POLL_INTERVAL_SECONDS)


def wait_for_blocked_queries(engine, query_count=1):
    """Wait until `query_count` queries on the test database are waiting for a lock."""
    statement = text(
        "SELECT count(*) FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        wait_until(lambda: connection.scalar(statement) >= query_count)


def run_concurrently(*functions):
    """Start all `functions` at once and return their results in order."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
