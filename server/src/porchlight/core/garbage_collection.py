"""Keeps the cycle collector from stalling the event loop, which relays call audio.

A full collection visits every tracked object, and each socket adds a few hundred of them.
"""

import gc

# With CPython's default of 700, the heartbeat tasks of idle sockets are promoted to the oldest
# generation, and trigger one full collection after another. The count is allocations minus
# deallocations, so above the normal fluctuation it grows mainly with real cyclic garbage.
YOUNG_GENERATION_THRESHOLD = 20_000


def tune_garbage_collector() -> None:
    """Call once start-up is complete. No later collection visits the objects that exist by then."""
    gc.freeze()
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD)
