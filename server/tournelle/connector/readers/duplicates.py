"""Merges the rows of one file that have the same reference."""

from collections import defaultdict
from dataclasses import fields
from typing import TypeVar

from tournelle.connector.problems import ImportField, Problem, ProblemCode
from tournelle.connector.readers.rows import Row
from tournelle.connector.readers.text import normalize_key

RowType = TypeVar("RowType", bound=Row)


def _merge_row(target: Row, row: Row) -> bool:
    """Add the values of `row` to `target`, and return False if the two disagree."""
    if type(row) is not type(target):
        return False
    for field in fields(row):
        current_value, value = getattr(target, field.name), getattr(row, field.name)
        if field.name in ("source", "external_ref") or value is None or value == current_value:
            continue
        if current_value is None:
            setattr(target, field.name, value)
        elif field.name in ("aliases", "care_items"):
            # Schedules often have one row for each act of a visit.
            setattr(target, field.name, type(value)(dict.fromkeys([*current_value, *value])))
        elif field.name == "comment":
            lines = f"{current_value}\n{value}".strip().split("\n")
            setattr(target, field.name, "\n".join(dict.fromkeys(lines)))
        else:
            return False
    return True


def merge_duplicates(rows: list[RowType], rejections: list[Problem]) -> list[RowType]:
    """Return one row for each reference. Rows that disagree are all added to `rejections`."""
    rows_by_key: dict[str, list[RowType]] = defaultdict(list)
    for row in rows:
        rows_by_key[normalize_key(row.external_ref)].append(row)

    merged_rows = []
    for first_row, *other_rows in rows_by_key.values():
        if all(_merge_row(first_row, row) for row in other_rows):
            merged_rows.append(first_row)
        else:
            code, field = ProblemCode.CONTRADICTORY_ROWS, ImportField.REFERENCE
            rejections += [
                Problem(code, row.source, field, row.external_ref)
                for row in [first_row, *other_rows]
            ]
    return merged_rows
