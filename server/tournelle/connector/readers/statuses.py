"""Parses the cells that say whether a patient, a care item or a visit is current."""

from tournelle.connector.readers.cells import Cell, parse_date
from tournelle.connector.readers.text import fold_text

_YES_WORDS = {"oui", "o", "vrai", "1", "yes", "y", "true"}
_NO_WORDS = {"non", "n", "faux", "0", "no", "false"}
_DECEASED_WORDS = {"decede", "decedee", "decede e", "deces", "dcd", "deceased"}
_OPEN_STATUSES = (
    "actif,active,actif ve,en cours,prevu,prevue,planifie,planifiee,confirme,confirmee,a faire,"
    "planned,booked,confirmed"
)
_CLOSED_STATUSES = (
    "inactif,inactive,archive,archivee,archive e,archived,sorti,sortie,annule,annulee,cancelled,"
    "canceled,termine,terminee,suspendu,suspendue,fait,realise,realisee,effectue,effectuee,done,"
    "completed"
)
_OPEN_WORDS = _YES_WORDS | set(_OPEN_STATUSES.split(","))
_CLOSED_WORDS = _NO_WORDS | _DECEASED_WORDS | set(_CLOSED_STATUSES.split(","))


def parse_is_open(cell: Cell) -> bool:
    status = fold_text(str(cell))
    if status not in _OPEN_WORDS and status not in _CLOSED_WORDS:
        raise ValueError("cell is not a known status")
    return status in _OPEN_WORDS


def is_deceased_status(cell: Cell) -> bool:
    return fold_text(str(cell)) in _DECEASED_WORDS


def parse_flag(cell: Cell) -> bool:
    """Read a column such as "Décédé" or "Archivé", which holds yes, no, a cross or a date."""
    answer = fold_text(str(cell))
    if answer in _NO_WORDS:
        return False
    return answer in _YES_WORDS or answer == "x" or bool(parse_date(cell))
