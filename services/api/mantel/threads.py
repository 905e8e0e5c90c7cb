from collections.abc import Callable
from typing import TypeVar

from gevent import get_hub
from gevent.util import wrap_errors

Result = TypeVar("Result")


def run_in_thread(function: Callable[[], Result]) -> Result:
    """Run CPU-bound native code in gevent's thread pool, so that other requests and sockets proceed."""
    # Returned rather than raised in the thread, where gevent would print the error and its message.
    result: Result | Exception = get_hub().threadpool.apply(wrap_errors((Exception,), function))
    if isinstance(result, Exception):
        raise result
    return result
