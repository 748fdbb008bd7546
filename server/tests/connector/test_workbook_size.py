import pytest

from tournelle.connector.problems import FileError
from tournelle.connector.readers.workbook_size import WorkbookSize


@pytest.mark.parametrize(
    ("rows", "expected_count"),
    [
        ('<row><c r="C1000"><v>1</v></c></row>', 3000),
        ("<row><c\nr = 'c1000'><v>1</v></c></row>", 3000),
        ('<row r="1000"><c/><c/><c><is/></c></row>', 3000),
        ('<row><c r="A1"><v>1</v></c><c r="XFD1" s="3"/></row>', 1),
    ],
    ids=["reference", "other spelling", "no reference", "formatted empty cell"],
)
def test_the_grid_reaches_the_last_filled_cell(rows, expected_count):
    size = WorkbookSize()
    size.add_worksheet(f"<sheetData>{rows}</sheetData>".encode())

    assert size.cell_count == expected_count


def test_the_rows_of_all_worksheets_count_towards_one_limit():
    worksheet = b"<sheetData>" + b"<row><c><v>1</v></c></row>" * 50_001 + b"</sheetData>"
    size = WorkbookSize()
    size.add_worksheet(worksheet)

    with pytest.raises(FileError, match="too_many_records"):
        size.add_worksheet(worksheet)


def test_a_worksheet_is_refused_before_the_rest_of_it_is_parsed():
    with pytest.raises(FileError, match="too_many_cells"):
        WorkbookSize().add_worksheet(b'<sheetData><row><c r="ZZ100000"><v>1</v></c><<< not XML')
