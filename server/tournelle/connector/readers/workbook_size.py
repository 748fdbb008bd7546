"""Measures a workbook before calamine reads it, because calamine allocates each whole grid."""

import io
import zipfile
from xml.parsers import expat

from openpyxl.utils import coordinate_to_tuple

from tournelle.connector.problems import FileError, ProblemCode
from tournelle.connector.readers.rows import MAX_RECORD_COUNT, check_record_count

MAX_UNCOMPRESSED_BYTES = 200 * 1024 * 1024
MAX_CELL_COUNT = 10_000_000


class WorkbookSize:
    """Adds up the worksheets, and raises FileError at the first cell that exceeds a limit."""

    def __init__(self) -> None:
        # The area from A1 to the last filled row and column of each worksheet.
        self.cell_count = 0
        self.filled_row_count = 0

    def add_worksheet(self, xml: bytes) -> None:
        self._row_number = self._column_number = 0
        self._last_row_number = self._last_column_number = 0
        parser = expat.ParserCreate()
        parser.StartElementHandler = self._handle_element
        parser.Parse(xml, True)

    def _handle_element(self, name: str, attributes: dict[str, str]) -> None:
        """A row or a cell without a reference follows the previous one."""
        tag = name.rpartition(":")[2]
        reference = attributes.get("r")
        if tag == "row":
            self._row_number = int(reference) if reference else self._row_number + 1
            self._column_number = 0
        elif tag == "c" and reference:
            self._row_number, self._column_number = coordinate_to_tuple(reference)
        elif tag == "c":
            self._column_number += 1
        elif tag in ("v", "is") and (
            self._row_number > self._last_row_number
            or self._column_number > self._last_column_number
        ):
            self._extend_grid()

    def _extend_grid(self) -> None:
        previous_area = self._last_row_number * self._last_column_number
        self.filled_row_count += self._row_number > self._last_row_number
        self._last_row_number = max(self._last_row_number, self._row_number)
        self._last_column_number = max(self._last_column_number, self._column_number)
        self.cell_count += self._last_row_number * self._last_column_number - previous_area
        check_record_count(self.filled_row_count)
        if self.cell_count > MAX_CELL_COUNT:
            raise FileError(ProblemCode.TOO_MANY_CELLS)


def check_workbook_size(content: bytes) -> None:
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if "xl/workbook.xml" not in archive.namelist():
            raise FileError(ProblemCode.UNSUPPORTED_FORMAT)
        if sum(member.file_size for member in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise FileError(ProblemCode.TOO_MANY_RECORDS, value=str(MAX_RECORD_COUNT))
        size = WorkbookSize()
        for member in map(archive.read, archive.namelist()):
            if b"sheetData" in member:
                size.add_worksheet(member)
