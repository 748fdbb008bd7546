"""The settings of generated inputs. FUZZ_EXAMPLE_COUNT asks for a longer, random run."""

import os
from uuid import UUID

from hypothesis import HealthCheck, Phase, settings
from pydantic.alias_generators import to_camel

LONG_RUN_EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 0))

FUZZ_SETTINGS = settings(
    max_examples=LONG_RUN_EXAMPLE_COUNT or 12,
    derandomize=not LONG_RUN_EXAMPLE_COUNT,
    database=None,
    deadline=None,
    # Requests change the database, so a failing one cannot be replayed for shrinking.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


def insert_known_ids(value, known_ids, name=""):
    """Return `value` with each valid UUID replaced by the known id of its field, if any."""
    if isinstance(value, dict):
        return {key: insert_known_ids(item, known_ids, str(key)) for key, item in value.items()}
    if isinstance(value, list):
        return [insert_known_ids(item, known_ids, name) for item in value]
    if is_uuid(value):
        return known_ids.get(to_camel(name), value)
    return value


def is_uuid(value):
    try:
        UUID(value)
    except (AttributeError, TypeError, ValueError):
        return False
    return True
