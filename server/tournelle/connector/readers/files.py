from tournelle.connector.problems import FileError, ProblemCode
from tournelle.connector.readers.columns import find_header
from tournelle.connector.readers.duplicates import merge_duplicates
from tournelle.connector.readers.fhir import read_fhir
from tournelle.connector.readers.rows import ImportRows, ReadContext
from tournelle.connector.readers.spreadsheets import Table, read_csv_table, read_workbook_tables
from tournelle.connector.readers.tables import read_table
from tournelle.connector.readers.text import decode_text

_ZIP_SIGNATURE = b"PK\x03\x04"
# Excel 97-2003 and password-protected workbooks, PDF, XML and HTML.
_UNSUPPORTED_SIGNATURES = (b"\xd0\xcf\x11\xe0", b"%PDF", b"<")


def _read_tables(tables: list[Table], context: ReadContext, result: ImportRows) -> None:
    headers = [find_header(table.rows, table.sheet) for table in tables]
    if not any(headers):
        raise FileError(ProblemCode.HEADER_NOT_FOUND)
    for table, header in zip(tables, headers, strict=True):
        if header:
            read_table(table, header, context, result)
        elif table.sheet and any(table.rows):
            result.ignored_sheets.append(table.sheet)


def read_file(content: bytes, context: ReadContext) -> ImportRows:
    """Read FHIR JSON, CSV or XLSX, whatever the file's name. Raise FileError."""
    result = ImportRows()
    if content.startswith(_UNSUPPORTED_SIGNATURES):
        raise FileError(ProblemCode.UNSUPPORTED_FORMAT)
    if content.startswith(_ZIP_SIGNATURE):
        _read_tables(read_workbook_tables(content), context, result)
    elif (text := decode_text(content)).lstrip().startswith(("{", "[")):
        read_fhir(text, context, result)
    else:
        _read_tables([read_csv_table(text)], context, result)

    result.patients = merge_duplicates(result.patients, result.rejections)
    # A row whose patient is contradicted may be someone else's visit or care.
    rejected_sources = {rejection.source for rejection in result.rejections}
    result.care_items = [row for row in result.care_items if row.source not in rejected_sources]
    result.visits = [row for row in result.visits if row.source not in rejected_sources]
    result.practitioners = merge_duplicates(result.practitioners, result.rejections)
    result.care_items = merge_duplicates(result.care_items, result.rejections)
    result.visits = merge_duplicates(result.visits, result.rejections)
    return result
