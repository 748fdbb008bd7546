"""Recognises the header row of a table."""

from collections.abc import Sequence
from dataclasses import dataclass

from tournelle.connector.problems import FileError, ImportField, ProblemCode, Source
from tournelle.connector.readers.cells import Cell
from tournelle.connector.readers.text import fold_text

MAX_TITLE_ROW_COUNT = 30
# Longer than any known header. It bounds the time spent on a file that is not a table.
MAX_HEADER_LENGTH = 100

# Where a table has several headers of one field, the first listed here has priority.
_HEADERS = {
    ImportField.PATIENT: "référence patient, réf patient, n° patient, no patient, numéro patient, "
    "id patient, identifiant patient, code patient, n° dossier, no dossier, numéro dossier, "
    "dossier, ipp, patient reference, patient ref, patient id, patient number, patient",
    ImportField.REFERENCE: "référence passage, réf passage, n° passage, id passage, référence rdv, "
    "n° rdv, id rdv, référence soin, visit reference, visit ref, visit id, appointment id, "
    "référence externe, external ref, external reference, référence, réf, identifiant, id",
    ImportField.LAST_NAME: "nom usage, nom usuel, nom, nom patient, nom famille, nom naissance, "
    "last name, surname, family name, name",
    ImportField.FIRST_NAME: "prénom, prénoms, prénom patient, first name, given name",
    ImportField.BIRTH_DATE: "date naissance, naissance, né(e) le, né le, née le, ddn, birth date, "
    "date birth, dob",
    ImportField.DEATH_DATE: "date décès, décès, décédé(e) le, décédé le, décédé, décédé(e), dcd, "
    "death date, date death, deceased",
    ImportField.MOBILE_PHONE: "portable, mobile, téléphone portable, tél portable, "
    "téléphone mobile, tél mobile, mobile phone",
    ImportField.PHONE: "téléphone, tél, n° téléphone, numéro téléphone, téléphone fixe, tél fixe, "
    "fixe, phone, phone number",
    ImportField.ADDRESS: "adresse, adresse 1, adresse postale, rue, address, street",
    ImportField.POSTCODE: "code postal, cp, postcode, postal code, zip, zip code",
    ImportField.CITY: "ville, commune, city, town",
    ImportField.ACCESS_INFO: "accès, infos accès, informations accès, code accès, digicode, "
    "complément adresse, adresse 2, access, access info",
    ImportField.ALERTS: "alertes, alerte, allergies, alerts",
    ImportField.STATUS: "statut, état, status",
    ImportField.IS_ACTIVE: "actif, active",
    ImportField.IS_CLOSED: "archivé, archivé(e), inactif, annulé, annulé(e), archived, inactive, "
    "cancelled",
    ImportField.PRACTITIONER: "email praticien, email infirmier, practitioner email, praticien, "
    "infirmier, infirmière, infirmier(e), infirmier(ère), idel, ide, intervenant, soignant, "
    "practitioner, nurse",
    ImportField.DATE: "date passage, date rdv, date soin, date et heure, date, jour, "
    "visit date, day",
    ImportField.TIME: "heure passage, heure rdv, heure début, heure, horaire, start time, time",
    ImportField.END_TIME: "heure fin, end time",
    ImportField.DURATION: "durée, durée min, durée minutes, durée en minutes, duration, "
    "duration min, duration minutes",
    ImportField.CARE: "soins, soin, libellé, libellé soin, actes, acte, care, care items, label",
    ImportField.ACT_CODE: "code acte, cotation, ngap, act code",
    ImportField.INSTRUCTIONS: "consignes, consigne, instructions, commentaire, commentaires, "
    "remarque, remarques, comment, comments",
    ImportField.FREQUENCY: "fréquence, rythme, frequency",
    ImportField.START_DATE: "date début, début, start date, start",
    ImportField.END_DATE: "date fin, fin, end date, end",
}
_FILLER_WORDS = {"d", "de", "du", "des", "of"}


def _normalize_header(header: str) -> str:
    """Give `Date de naissance`, `DATE_NAISSANCE` and `dateNaissance` the same form."""
    words = fold_text(header[:MAX_HEADER_LENGTH]).split()
    return "".join(word for word in words if word not in _FILLER_WORDS)


_FIELDS_BY_HEADER = {
    _normalize_header(header): (field, priority)
    for field, headers in _HEADERS.items()
    for priority, header in enumerate(headers.split(","))
}


@dataclass(frozen=True)
class Header:
    row_index: int
    column_names: list[str]
    # The columns of each field, by priority.
    column_indexes: dict[ImportField, list[int]]


def count_known_headers(cells: Sequence[Cell]) -> int:
    return sum(_normalize_header(str(cell)) in _FIELDS_BY_HEADER for cell in cells if cell)


def find_header(rows: Sequence[Sequence[Cell]], sheet: str | None) -> Header | None:
    """Return the first row with the most known headers, if that is at least two."""
    counts = [count_known_headers(cells) for cells in rows[:MAX_TITLE_ROW_COUNT]]
    if max(counts, default=0) < 2:
        return None
    row_index = counts.index(max(counts))
    names = [str(cell) for cell in rows[row_index]]

    matches: dict[tuple[ImportField, int], int] = {}
    for column_index, name in enumerate(names):
        if match := _FIELDS_BY_HEADER.get(_normalize_header(name)):
            if match in matches:
                source = Source(sheet, row_index + 1)
                raise FileError(ProblemCode.DUPLICATE_COLUMN, source, match[0], name)
            matches[match] = column_index

    column_indexes: dict[ImportField, list[int]] = {}
    for (field, _), column_index in sorted(matches.items()):
        column_indexes.setdefault(field, []).append(column_index)
    return Header(row_index, names, column_indexes)
