"""The one path by which the server calls a store."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from ringmark.context import get_adapters, get_settings
from ringmark.database import db
from ringmark.stores.base import Store, StoreName, StoreUnavailableError

ResultT = TypeVar("ResultT")


def call_store(store_name: StoreName, operation: Callable[[Store], ResultT]) -> ResultT:
    """Run `operation` outside any database transaction, within `store_timeout_seconds`.

    One operation can make several HTTP requests (access token, revocation check, query), and
    socket timeouts do not bound their sum, so it runs on a thread that the caller can abandon.
    """
    store = get_adapters().stores.get(store_name)
    if store is None:
        raise StoreUnavailableError(f"store {store_name} is not configured")
    db.session.close()
    timeout_seconds = get_settings().store_timeout_seconds
    executor = ThreadPoolExecutor(max_workers=1)
    try:
        return executor.submit(operation, store).result(timeout_seconds)
    except TimeoutError:
        raise StoreUnavailableError(
            f"store {store_name} did not reply in {timeout_seconds:g} seconds"
        ) from None
    finally:
        executor.shutdown(wait=False)
