"""What an import reports about a file, a row or a resource. The app translates each code."""

from dataclasses import dataclass
from enum import StrEnum


class ProblemCode(StrEnum):
    # The whole file is refused.
    UNREADABLE_FILE = "unreadable_file"
    UNSUPPORTED_FORMAT = "unsupported_format"
    TOO_MANY_RECORDS = "too_many_records"
    TOO_MANY_CELLS = "too_many_cells"
    HEADER_NOT_FOUND = "header_not_found"
    MISSING_COLUMN = "missing_column"
    DUPLICATE_COLUMN = "duplicate_column"
    MONTH_FIRST_DATES = "month_first_dates"

    # One record is rejected.
    INVALID_RESOURCE = "invalid_resource"
    EXTRA_CELLS = "extra_cells"
    MISSING_VALUE = "missing_value"
    INVALID_VALUE = "invalid_value"
    AMBIGUOUS_YEAR = "ambiguous_year"
    TIME_OUT_OF_RANGE = "time_out_of_range"
    DURATION_OUT_OF_RANGE = "duration_out_of_range"
    CONTRADICTORY_ROWS = "contradictory_rows"
    UNKNOWN_PATIENT = "unknown_patient"
    INACTIVE_PATIENT = "inactive_patient"
    DIFFERENT_PATIENT = "different_patient"
    UNKNOWN_PRACTITIONER = "unknown_practitioner"
    AMBIGUOUS_PRACTITIONER = "ambiguous_practitioner"
    UNCONFIRMED_VISIT = "unconfirmed_visit"

    # The record is imported, or deliberately left as it is.
    PHONE_IGNORED = "phone_ignored"
    PARTIAL_DATE_IGNORED = "partial_date_ignored"
    APP_EDIT_KEPT = "app_edit_kept"
    STARTED_VISIT_KEPT = "started_visit_kept"
    POSSIBLE_DUPLICATE_PATIENT = "possible_duplicate_patient"
    POSSIBLE_DUPLICATE_VISIT = "possible_duplicate_visit"
    PRACTITIONER_NAME_ONLY = "practitioner_name_only"
    INACTIVE_PRACTITIONER = "inactive_practitioner"


class ImportField(StrEnum):
    """A spreadsheet column, or the FHIR element that has the same meaning."""

    REFERENCE = "reference"
    PATIENT = "patient"
    LAST_NAME = "lastName"
    FIRST_NAME = "firstName"
    BIRTH_DATE = "birthDate"
    DEATH_DATE = "deathDate"
    PHONE = "phone"
    MOBILE_PHONE = "mobilePhone"
    ADDRESS = "address"
    POSTCODE = "postcode"
    CITY = "city"
    ACCESS_INFO = "accessInfo"
    ALERTS = "alerts"
    STATUS = "status"
    IS_ACTIVE = "isActive"
    IS_CLOSED = "isClosed"
    PRACTITIONER = "practitioner"
    DATE = "date"
    TIME = "time"
    END_TIME = "endTime"
    DURATION = "duration"
    CARE = "care"
    ACT_CODE = "actCode"
    INSTRUCTIONS = "instructions"
    FREQUENCY = "frequency"
    START_DATE = "startDate"
    END_DATE = "endDate"


@dataclass(frozen=True, slots=True)
class Source:
    """Where a record is in its file: a spreadsheet row, or a FHIR resource such as `Patient/7`."""

    sheet: str | None = None
    row_number: int | None = None
    resource: str | None = None


@dataclass(frozen=True, slots=True)
class Problem:
    code: ProblemCode
    source: Source
    field: ImportField | None = None
    value: str | None = None


class RecordError(Exception):
    """Rejects the record that is being read or planned; its caller knows the source."""

    def __init__(
        self, code: ProblemCode, field: ImportField | None = None, value: object = None
    ) -> None:
        super().__init__(f"{code}: field={field}")
        self.code = code
        self.field = field
        self.value = None if value is None else str(value)[:100]

    def to_problem(self, source: Source) -> Problem:
        return Problem(self.code, source, self.field, self.value)


class FileError(Exception):
    """Refuses a whole file."""

    def __init__(
        self,
        code: ProblemCode,
        source: Source | None = None,
        field: ImportField | None = None,
        value: str | None = None,
    ) -> None:
        super().__init__(f"{code}: field={field}")
        self.problem = Problem(code, source or Source(), field, value)
