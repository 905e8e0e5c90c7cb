from collections.abc import Callable
from typing import TypeVar

from gevent import get_hub

Result = TypeVar("Result")


def run_in_thread(function: Callable[[], Result]) -> Result:
    """Run CPU-bound native code in gevent's thread pool, so that other requests and sockets proceed."""
    return get_hub().threadpool.apply(function)
