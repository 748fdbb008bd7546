"""The elements of FHIR R4 resources that the import reads. Other elements are ignored."""

import datetime as dt
import re
from typing import Annotated, Any
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from tournelle.connector.problems import ImportField, ProblemCode, RecordError
from tournelle.connector.readers.text import clean_text

Text = Annotated[str, AfterValidator(clean_text)]

_RELATIVE_REFERENCE = re.compile(r"(?:.*/)?([A-Z][A-Za-z]+/[^/]+?)(?:/_history/[^/]+)?")
_PARTIAL_DATE = re.compile(r"\d{4}(-\d\d)?")
_RECORD_NUMBER_TYPES = {"MR", "PI"}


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
    value: Text = ""

    def is_record_number(self) -> bool:
        return bool(self.type and any(c.code in _RECORD_NUMBER_TYPES for c in self.type.coding))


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


class HumanName(Element):
    use: str = ""
    text: Text = ""
    family: Text = ""
    given: list[Text] = create_list_field()

    def get_full_name(self) -> str:
        return " ".join([*self.given, self.family]).strip() if self.family else self.text


class ContactPoint(Element):
    system: str = ""
    value: Text = ""
    use: str = ""
    rank: int | None = None


class Address(Element):
    use: str = ""
    text: Text = ""
    line: list[Text] = create_list_field()
    city: Text = ""
    postal_code: Text = ""
    country: Text = ""


class Annotation(Element):
    text: Text = ""


class Resource(Element):
    id: Text = ""
    identifier: list[Identifier] = create_list_field()

    def get_external_ref(self, full_url: str) -> str:
        """Prefer the software's record number, then the id, to a national identifier.

        An `official` identifier such as a social security number can be shared by a family.
        """
        identifiers = [item for item in self.identifier if item.value and item.use != "old"]
        candidates = [
            *(item.value for item in identifiers if item.is_record_number()),
            *(item.value for item in identifiers if item.use in ("", "usual")),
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
