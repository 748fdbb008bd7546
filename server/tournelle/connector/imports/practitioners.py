from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

from sqlmodel import col, select

from tournelle.connector.imports.base import Importer, ImportRun, Outcome, check_length
from tournelle.connector.problems import ImportField, ProblemCode, RecordError
from tournelle.connector.readers.rows import PractitionerRow
from tournelle.connector.readers.text import fold_text, normalize_key
from tournelle.practices.models import Practitioner
from tournelle.sync.writer import Writer

MAX_NAME_LENGTH = 200
MAX_EMAIL_LENGTH = 254


@dataclass(frozen=True, slots=True)
class KnownPractitioner:
    id: UUID
    display_name: str
    email: str
    is_active: bool
    is_account_deleted: bool


@lru_cache(maxsize=256)
def _sort_name_words(name: str) -> str:
    """Give `MOREL Inès` and `Ines Morel` the same form."""
    return " ".join(sorted(fold_text(name).split()))


class PractitionerImporter(Importer[PractitionerRow, Practitioner]):
    """An import never grants access: it changes no member, and adds new people as inactive."""

    model = Practitioner

    def __init__(self, run: ImportRun) -> None:
        super().__init__(run)
        self._practitioners: dict[UUID, KnownPractitioner] = {}
        statement = select(Practitioner).where(
            Practitioner.practice_id == run.practice_id, col(Practitioner.deleted_at).is_(None)
        )
        for practitioner in run.session.exec(statement):
            self._register_practitioner(practitioner)

    def find_practitioner(self, keys: tuple[str, ...]) -> KnownPractitioner:
        """Return the first practitioner that `keys` name, or without keys the only active one."""
        if not keys:
            members = [member for member in self._practitioners.values() if member.is_active]
            if len(members) != 1:
                raise RecordError(ProblemCode.MISSING_VALUE, ImportField.PRACTITIONER)
            return members[0]
        for key in keys:
            if match := self._find_by_alias(key) or self._find_by_email(key):
                return match
            if match := self._find_by_name(key):
                return match
        raise RecordError(ProblemCode.UNKNOWN_PRACTITIONER, ImportField.PRACTITIONER, keys[0])

    def get_record_id(self, row: PractitionerRow) -> UUID:
        match = self._find_by_email(row.email) or self._find_by_alias(row.external_ref)
        return match.id if match else super().get_record_id(row)

    def import_row(self, writer: Writer, row: PractitionerRow, record_id: UUID) -> Outcome:
        check_length(row.display_name, MAX_NAME_LENGTH, ImportField.LAST_NAME)
        check_length(row.email or "", MAX_EMAIL_LENGTH, ImportField.PRACTITIONER)
        row.aliases = (*row.aliases, normalize_key(row.external_ref))
        exists = writer.get_row(Practitioner, record_id) is not None
        if not exists and (name_match := self._find_by_name(row.display_name)):
            # As in a spreadsheet, the name assigns this file's visits. It links no record.
            code = ProblemCode.PRACTITIONER_NAME_ONLY
            self.add_warning(row, code, ImportField.PRACTITIONER, row.display_name)
            self.ids_by_alias.update(dict.fromkeys(row.aliases, name_match.id))
            return Outcome.UNCHANGED
        self.save_link(row, record_id, {})
        if exists:
            return Outcome.UNCHANGED

        practitioner = Practitioner(
            id=record_id,
            practice_id=self.run.practice_id,
            display_name=row.display_name,
            email=row.email or "",
            phone=row.phone,
            active=False,
        )
        writer.create_row(practitioner, author=self.run.author)
        self._register_practitioner(practitioner)
        return Outcome.CREATED

    def _find_by_alias(self, key: str) -> KnownPractitioner | None:
        practitioner_id = self.ids_by_alias.get(normalize_key(key))
        return self._practitioners.get(practitioner_id) if practitioner_id else None

    def _find_by_email(self, email: str | None) -> KnownPractitioner | None:
        members = self._practitioners.values()
        return next((item for item in members if email and item.email == email.lower()), None)

    def _find_by_name(self, name: str) -> KnownPractitioner | None:
        words = _sort_name_words(name)
        matches = [
            member
            for member in self._practitioners.values()
            if _sort_name_words(member.display_name) == words
        ]
        # A nurse who returns with a new account has two rows of the same name.
        matches = [member for member in matches if not member.is_account_deleted] or matches[:1]
        if len(matches) > 1:
            raise RecordError(ProblemCode.AMBIGUOUS_PRACTITIONER, ImportField.PRACTITIONER, name)
        return matches[0] if matches else None

    def _register_practitioner(self, practitioner: Practitioner) -> None:
        self._practitioners[practitioner.id] = KnownPractitioner(
            practitioner.id,
            practitioner.display_name,
            practitioner.email.lower(),
            practitioner.active,
            practitioner.account_deleted_at is not None,
        )
