"""The size and seed of a run. The defaults are the quick, repeatable version."""

import os

SCALE = int(os.environ.get("RELIABILITY_SCALE", "1"))
SEED = int(os.environ.get("RELIABILITY_SEED", "0"))
