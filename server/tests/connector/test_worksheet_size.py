import pytest

from tournelle.connector.readers.worksheet_size import count_grid_cells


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
    assert count_grid_cells(f"<sheetData>{rows}</sheetData>".encode()) == expected_count
