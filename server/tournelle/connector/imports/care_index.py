"""Matches the care that an imported visit names to its patient's plan items."""

import datetime as dt
import re
from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from tournelle.connector.readers.rows import VisitRow
from tournelle.connector.readers.text import fold_text
from tournelle.patients.models import CarePlanItem
from tournelle.sync.base import Values

# A comma or a plus sign before a digit belongs to a dose, as in "10 UI + 2 UI".
_LIST_SEPARATOR = re.compile(r"(?:,| \+| /) (?!\d)")


@dataclass(frozen=True, slots=True)
class KnownCareItem:
    id: UUID
    label: str
    # The current label and the imported one, which differ after an edit in the app.
    folded_labels: set[str]
    start_date: dt.date
    end_date: dt.date


def _find_item(items: list[KnownCareItem], label: str) -> KnownCareItem | None:
    folded_label = fold_text(label)
    matches = [item for item in items if folded_label in item.folded_labels]
    return matches[0] if len(matches) == 1 else None


def _split_label(items: list[KnownCareItem], label: str) -> list[str]:
    """Split "Glycémie, insuline" if a part names a plan item. Other text keeps its punctuation."""
    parts = _LIST_SEPARATOR.split(label)
    is_list = not _find_item(items, label) and any(_find_item(items, part) for part in parts)
    return parts if is_list else [label]


class CareIndex:
    def __init__(self) -> None:
        self._items_by_patient: dict[UUID, dict[UUID, KnownCareItem]] = defaultdict(dict)

    def add_item(self, item: CarePlanItem, imported_label: str) -> None:
        self._items_by_patient[item.patient_id][item.id] = KnownCareItem(
            item.id,
            item.label,
            {fold_text(item.label), fold_text(imported_label)},
            item.start_date,
            item.end_date or dt.date.max,
        )

    def match_care(self, row: VisitRow, patient_id: UUID, referenced_ids: set[UUID]) -> Values:
        """Link the visit to the plan items that it names, which brings their instructions."""
        plan = self._items_by_patient[patient_id]
        if not plan:
            return (
                {"care_items": row.care_items, "care_plan_item_ids": []} if row.care_items else {}
            )
        labels_by_id = {item.id: item.label for item in plan.values() if item.id in referenced_ids}
        current_items = [
            item for item in plan.values() if item.start_date <= row.date <= item.end_date
        ]
        free_labels = []
        for text in row.care_items or []:
            for label in _split_label(current_items, text):
                if item := _find_item(current_items, label):
                    labels_by_id[item.id] = item.label
                else:
                    free_labels.append(label)
        if not labels_by_id and not free_labels:
            return {}
        item_ids = sorted(labels_by_id, key=lambda item_id: (labels_by_id[item_id], item_id))
        labels = [labels_by_id[item_id] for item_id in item_ids]
        return {"care_items": labels + free_labels, "care_plan_item_ids": item_ids}
