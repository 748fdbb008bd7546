"""Measures a worksheet before calamine reads it, because calamine allocates its whole grid."""

from xml.parsers import expat

from openpyxl.utils import coordinate_to_tuple


class _GridExtent:
    """Follows the position of each cell. One without a reference follows the previous one."""

    def __init__(self) -> None:
        self.row_number = self.column_number = 0
        self.row_count = self.column_count = 0

    def handle_element(self, name: str, attributes: dict[str, str]) -> None:
        tag = name.rpartition(":")[2]
        reference = attributes.get("r")
        if tag == "row":
            self.row_number = int(reference) if reference else self.row_number + 1
            self.column_number = 0
        elif tag == "c" and reference:
            self.row_number, self.column_number = coordinate_to_tuple(reference)
        elif tag == "c":
            self.column_number += 1
        elif tag in ("v", "is"):
            self.row_count = max(self.row_count, self.row_number)
            self.column_count = max(self.column_count, self.column_number)


def count_grid_cells(archive_member: bytes) -> int:
    """Return the area from A1 to the last filled row and column, or 0 if it is no worksheet."""
    if b"sheetData" not in archive_member:
        return 0
    extent = _GridExtent()
    parser = expat.ParserCreate()
    parser.StartElementHandler = extent.handle_element
    parser.Parse(archive_member, True)
    return extent.row_count * extent.column_count
