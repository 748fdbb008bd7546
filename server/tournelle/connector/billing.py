"""The spreadsheet of the acts performed, for billing without a connector."""

import datetime as dt
import io
from collections.abc import Iterator
from uuid import UUID
from zoneinfo import ZoneInfo

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE, Cell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from openpyxl.worksheet._write_only import WriteOnlyWorksheet
from sqlmodel import Session, col, select

from tournelle.languages import Language
from tournelle.patients.models import Patient
from tournelle.practices.models import Practice, Practitioner
from tournelle.visits.models import Visit, VisitStatus

CellValue = str | dt.date | dt.time | None

SHEET_TITLES = {"en": "Acts", "fr": "Actes"}
# The English header, the French header and the width of each column.
COLUMNS = (
    ("Practitioner", "Soignant", 22),
    ("Date", "Date", 12),
    ("Planned time", "Heure prévue", 14),
    ("Completed at", "Terminé à", 14),
    ("Last name", "Nom", 20),
    ("First name", "Prénom", 18),
    ("Birth date", "Date de naissance", 18),
    ("Patient reference", "Référence patient", 18),
    ("Act", "Acte", 40),
    ("Act code", "Cotation", 12),
)


def _list_visit_rows(
    visit: Visit, patient: Patient, practitioner: Practitioner, time_zone: ZoneInfo
) -> Iterator[list[CellValue]]:
    """Yield one row for each act performed, or one without an act if the visit listed none."""
    completed_at = visit.completed_at.astimezone(time_zone).time() if visit.completed_at else None
    unnamed_care = [{"label": None, "actCode": None, "isPerformed": True}]
    for care in visit.performed_care or unnamed_care:
        if care["isPerformed"]:
            yield [
                practitioner.display_name,
                visit.date,
                dt.time.fromisoformat(visit.time),
                completed_at,
                patient.last_name,
                patient.first_name,
                patient.birth_date,
                patient.external_ref,
                *(str(care[name] or "") for name in ("label", "actCode")),
            ]


def list_act_rows(
    session: Session,
    *,
    practice: Practice,
    practitioner_id: UUID | None,
    start_date: dt.date,
    end_date: dt.date,
) -> list[list[CellValue]]:
    statement = (
        select(Visit, Patient, Practitioner)
        .where(
            Visit.practice_id == practice.id,
            Patient.practice_id == practice.id,
            Patient.id == Visit.patient_id,
            Practitioner.id == Visit.practitioner_id,
            Visit.status == VisitStatus.DONE,
            col(Visit.date).between(start_date, end_date),
            col(Visit.deleted_at).is_(None),
        )
        .order_by(Practitioner.display_name, col(Visit.date), Visit.time)
    )
    if practitioner_id:
        statement = statement.where(Visit.practitioner_id == practitioner_id)
    time_zone = ZoneInfo(practice.time_zone)
    return [
        row
        for visit, patient, practitioner in session.exec(statement)
        for row in _list_visit_rows(visit, patient, practitioner, time_zone)
    ]


def _create_cell(sheet: WriteOnlyWorksheet, value: CellValue) -> Cell:
    if isinstance(value, str):
        cell = WriteOnlyCell(sheet, ILLEGAL_CHARACTERS_RE.sub(" ", value))
        # openpyxl would otherwise store text that starts with "=" as a formula.
        cell.data_type = "s"
        cell.number_format = "@"
    else:
        cell = WriteOnlyCell(sheet)
        cell.value = value
        cell.number_format = "hh:mm" if isinstance(value, dt.time) else "dd/mm/yyyy"
    return cell


def build_workbook(rows: list[list[CellValue]], *, language: Language) -> bytes:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet(SHEET_TITLES[language])
    sheet.freeze_panes = "A2"
    sheet.auto_filter.ref = f"A1:{get_column_letter(len(COLUMNS))}{len(rows) + 1}"
    headers = []
    for index, (english_header, french_header, width) in enumerate(COLUMNS):
        sheet.column_dimensions[get_column_letter(index + 1)].width = width
        header = _create_cell(sheet, french_header if language == "fr" else english_header)
        header.font = Font(bold=True)
        headers.append(header)
    sheet.append(headers)
    for row in rows:
        sheet.append([_create_cell(sheet, value) for value in row])
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
