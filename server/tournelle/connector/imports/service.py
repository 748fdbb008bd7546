from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import Session

from tournelle.clock import get_civil_date, get_current_time
from tournelle.connector.imports.base import ImportRun
from tournelle.connector.imports.care_plans import CarePlanImporter
from tournelle.connector.imports.patients import PatientImporter
from tournelle.connector.imports.practitioners import PractitionerImporter
from tournelle.connector.imports.report import ImportReport, describe_first_problems
from tournelle.connector.imports.visits import VisitImporter
from tournelle.connector.models import lock_connector
from tournelle.connector.readers.files import read_file
from tournelle.connector.readers.rows import ReadContext, VisitRow
from tournelle.practices.models import Practice
from tournelle.sync.authorship import Author

MAX_IMPORT_BYTES = 32 * 1024 * 1024


def import_file(
    session: Session, *, practice_id: UUID, content: bytes, is_dry_run: bool
) -> ImportReport:
    """Import `content`, committing batch by batch. Raise FileError before any write."""
    practice = session.get_one(Practice, practice_id)
    today = get_civil_date(get_current_time(), practice.time_zone)
    context = ReadContext(ZoneInfo(practice.time_zone), practice.phone_region, today)
    session.commit()
    rows = read_file(content, context)
    rows.visits.sort(key=lambda row: (row.date, row.time) if isinstance(row, VisitRow) else ())

    run = ImportRun(session, practice_id, context, rows, is_dry_run, Author())
    patients = PatientImporter(run)
    practitioners = PractitionerImporter(run)
    care_plans = CarePlanImporter(run, patients)
    visits = VisitImporter(run, patients, practitioners, care_plans)
    patient_counts = patients.import_rows(rows.patients)
    practitioner_counts = practitioners.import_rows(rows.practitioners)
    care_counts = care_plans.import_rows(rows.care_items + care_plans.list_dropped_activities())
    visit_counts = visits.import_rows(rows.visits)
    # A CarePlan's activities, like a row's patient and visit, can share one problem.
    rows.rejections = list(dict.fromkeys(rows.rejections))

    if not is_dry_run:
        connector = lock_connector(session, practice_id=practice_id)
        connector.last_import_at = get_current_time()
        connector.last_import_rejection_count = len(rows.rejections)
    session.commit()
    return ImportReport(
        is_dry_run=is_dry_run,
        patients=patient_counts,
        practitioners=practitioner_counts,
        care_plan_items=care_counts,
        visits=visit_counts,
        rejection_count=len(rows.rejections),
        rejections=describe_first_problems(rows.rejections),
        warning_count=len(rows.warnings),
        warnings=describe_first_problems(rows.warnings),
        skipped_resource_types=rows.skipped_resource_types,
        ignored_columns=list(dict.fromkeys(rows.ignored_columns)),
        ignored_sheets=rows.ignored_sheets,
    )
