"""The elements of FHIR R4 resources that the import reads. Other elements are ignored."""

import datetime as dt
import re
from dataclasses import dataclass
from typing import Annotated, Any
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from tournelle.connector.problems import ImportField, ProblemCode, RecordError, Source
from tournelle.connector.readers.text import clean_text

Text = Annotated[str, AfterValidator(clean_text)]

_RELATIVE_REFERENCE = re.compile(r"(?:.*/)?([A-Z][A-Za-z]+/[^/]+?)(?:/_history/[^/]+)?")
_PARTIAL_DATE = re.compile(r"\d{4}(-\d\d)?")
_FRENCH_POSTCODE = re.compile(r"\d\d ?\d{3}")
_RECORD_NUMBER_TYPES = {"MR", "PI"}
_SOCIAL_SECURITY_TYPES = {"SS", "NH", "INS-NIR", "INS-NIA", "INS-C"}
# The arc of the French national health identifiers, such as the NIR.
_SOCIAL_SECURITY_SYSTEM_PREFIX = "urn:oid:1.2.250.1.213.1.4."


def create_list_field() -> Any:  # noqa: ANN401
    return Field(default_factory=list)


class Element(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, coerce_numbers_to_str=True)


class Coding(Element):
    system: Text = ""
    code: Text = ""
    display: Text = ""


class CodeableConcept(Element):
    coding: list[Coding] = create_list_field()
    text: Text = ""

    def get_label(self) -> str:
        return self.text or next((coding.display for coding in self.coding if coding.display), "")


class Identifier(Element):
    use: str = ""
    type: CodeableConcept | None = None
    system: str = ""
    value: Text = ""

    def has_type(self, codes: set[str]) -> bool:
        return bool(self.type and any(coding.code in codes for coding in self.type.coding))

    def is_local(self) -> bool:
        return (
            self.use in ("", "usual")
            and not self.has_type(_SOCIAL_SECURITY_TYPES)
            and not self.system.startswith(_SOCIAL_SECURITY_SYSTEM_PREFIX)
        )


class Reference(Element):
    reference: Text = ""
    type: str = ""
    identifier: Identifier | None = None
    display: Text = ""

    def get_key(self) -> str:
        """Return `Type/id` for a URL, a `urn:` or `#` reference as it is, else the identifier."""
        if match := _RELATIVE_REFERENCE.fullmatch(self.reference):
            return match[1]
        return self.reference or (self.identifier.value if self.identifier else "")


class Period(Element):
    start: str | None = None
    end: str | None = None


class Quantity(Element):
    value: Text = ""
    comparator: Text = ""
    unit: Text = ""
    code: Text = ""

    def format_text(self) -> str:
        return f"{self.comparator} {self.value.replace('.', ',')} {self.unit or self.code}".strip()


class PeriodElement(Element):
    """An element that a person has for a time, such as an address."""

    use: str = ""
    period: Period | None = None

    def is_current(self, today: dt.date) -> bool:
        end = (self.period.end or "")[: len("yyyy-mm-dd")] if self.period else ""
        return self.use != "old" and end >= today.isoformat()[: len(end)]


class HumanName(Element):
    use: str = ""
    text: Text = ""
    family: Text = ""
    given: list[Text] = create_list_field()

    def get_full_name(self) -> str:
        return " ".join([*self.given, self.family]).strip() if self.family else self.text


class ContactPoint(PeriodElement):
    system: str = ""
    value: Text = ""
    rank: int | None = None


class Address(PeriodElement):
    text: Text = ""
    line: list[Text] = create_list_field()
    city: Text = ""
    postal_code: Text = ""
    country: Text = ""

    def is_abroad(self, region: str) -> bool:
        if self.country:
            return self.country.upper() not in ("FR", "FRA", "FRANCE", region)
        return bool(self.postal_code) and not _FRENCH_POSTCODE.fullmatch(self.postal_code)


class Annotation(Element):
    text: Text = ""


class Resource(Element):
    id: Text = ""
    identifier: list[Identifier] = create_list_field()

    def get_external_ref(self, full_url: str) -> str:
        """Prefer the software's record number, then the id, to a national identifier.

        An identifier such as a social security number can be shared by a family.
        """
        identifiers = [item for item in self.identifier if item.value and item.use != "old"]
        candidates = [
            *(item.value for item in identifiers if item.has_type(_RECORD_NUMBER_TYPES)),
            *(item.value for item in identifiers if item.is_local()),
            self.id,
            *(item.value for item in identifiers),
            full_url,
        ]
        external_ref = next(filter(None, candidates), None)
        if external_ref is None:
            raise RecordError(ProblemCode.MISSING_VALUE, ImportField.REFERENCE)
        return external_ref


def is_partial_date(text: str) -> bool:
    return bool(_PARTIAL_DATE.fullmatch(text))


def parse_local_datetime(text: str, field: ImportField, time_zone: ZoneInfo) -> dt.datetime:
    """Convert an instant to `time_zone`. A date, or a time without an offset, stays as written."""
    try:
        value = dt.datetime.fromisoformat(text)
        return value.astimezone(time_zone) if value.tzinfo else value
    except (ValueError, OverflowError) as error:
        raise RecordError(ProblemCode.INVALID_VALUE, field, text) from error


@dataclass(frozen=True, slots=True)
class Entry:
    """One resource of a file, with the keys under which other resources refer to it."""

    content: dict[str, Any]
    source: Source
    full_url: str
    aliases: tuple[str, ...]
