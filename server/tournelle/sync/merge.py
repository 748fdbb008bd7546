"""Merges one edit into one row, group by group, and records who lost (rules 1, 5 and 6)."""

from collections import defaultdict

from tournelle.errors import ConflictError, ErrorCode
from tournelle.sync.authorship import Author
from tournelle.sync.base import SyncedRow, Values
from tournelle.sync.conflicts import AuthoredValues, create_conflict
from tournelle.sync.edit import Edit
from tournelle.sync.writer import Writer


def has_priority(incoming: Author, stored: Author) -> bool:
    """Return whether `incoming` beats the concurrent write of `stored`, which wins a tie."""
    if stored.is_generated:
        return True
    if incoming.is_clock_ahead:
        return False
    return stored.is_clock_ahead or incoming.updated_at > stored.updated_at


def split_merge_groups(row: SyncedRow, values: Values) -> list[Values]:
    groups: dict[str, Values] = defaultdict(dict)
    for name, value in values.items():
        groups[row.get_merge_group(name)][name] = value
    return list(groups.values())


class Merge:
    """Collects the decision for each merge group of an edit; `finish` then writes them."""

    def __init__(self, writer: Writer, edit: Edit, row: SyncedRow) -> None:
        self.writer = writer
        self.edit = edit
        self.row = row
        self.applied_values: Values = {}
        # The edit's values that lost, by the author who beat them.
        self.lost_values: dict[Author, Values] = defaultdict(dict)
        # The row's values that the edit replaces, by the concurrent author who wrote them.
        self.overwritten_values: dict[Author, Values] = defaultdict(dict)

    def merge_values(self, values: Values) -> None:
        """Apply each group that is not stale, or whose author has priority."""
        for group_values in split_merge_groups(self.row, values):
            write = self.edit.get_concurrent_write(self.row, next(iter(group_values)))
            if write is None:
                self.applied_values |= group_values
            elif has_priority(self.edit.author, write.author):
                self.force_values(group_values)
            else:
                self.discard_values(group_values, winner=write.author)

    def force_values(self, values: Values) -> None:
        """Apply `values` whatever the clocks say."""
        self.applied_values |= values
        for group_values in split_merge_groups(self.row, values):
            write = self.edit.get_concurrent_write(self.row, next(iter(group_values)))
            if write and self._is_conflicting(group_values):
                self.overwritten_values[write.author] |= self._get_current_values(group_values)

    def discard_values(self, values: Values, *, winner: Author) -> None:
        for group_values in split_merge_groups(self.row, values):
            if self._is_conflicting(group_values):
                self.lost_values[winner] |= group_values

    def finish(self) -> None:
        """Write the row and the conflict records, then raise `ConflictError` if a value lost."""
        author = self.edit.author
        self.writer.update_row(
            self.row, self.applied_values, author=author, writes_equal_values=True
        )
        for loser, values in self.overwritten_values.items():
            self._record_conflict(AuthoredValues(loser, values), winner=author)
        for winner, values in self.lost_values.items():
            self._record_conflict(AuthoredValues(author, values), winner=winner)
        if self.lost_values:
            raise ConflictError(
                ErrorCode.RECORD_DELETED if self.row.deleted_at else ErrorCode.EDIT_CONFLICT,
                f"{self.row.entity_name} {self.row.id} changed after rev {self.edit.base_rev}",
            )

    def _get_current_values(self, values: Values) -> Values:
        return {name: getattr(self.row, name) for name in values}

    def _is_conflicting(self, values: Values) -> bool:
        return any(
            getattr(self.row, name) != value
            for name, value in values.items()
            if name not in self.row.conflict_free_columns
        )

    def _record_conflict(self, loser: AuthoredValues, *, winner: Author) -> None:
        if loser.author.practitioner_id is None or loser.author.is_generated:
            return
        kept_values = self._get_current_values(loser.values)
        if self.row.deleted_at:
            kept_values = {"deleted_at": self.row.deleted_at}
        create_conflict(
            self.writer,
            self.row,
            recipient_id=loser.author.practitioner_id,
            loser=loser,
            winner=AuthoredValues(winner, kept_values),
        )
