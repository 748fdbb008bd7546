"""Reads the cases in `rule-cases/`, which the app's tests also run."""

import json
from pathlib import Path

CASES_DIRECTORY = Path(__file__).parents[2] / "rule-cases"


def load_cases(file_name):
    return json.loads((CASES_DIRECTORY / file_name).read_text(encoding="utf-8"))
