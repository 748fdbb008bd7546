"""Reads FHIR Patient and Practitioner resources."""

from tournelle.connector.problems import ImportField, ProblemCode, RecordError
from tournelle.connector.readers.cells import parse_phone
from tournelle.connector.readers.fhir_elements import (
    Address,
    CodeableConcept,
    ContactPoint,
    Element,
    Entry,
    HumanName,
    Resource,
    create_list_field,
    is_partial_date,
    parse_local_datetime,
)
from tournelle.connector.readers.rows import (
    ContactRow,
    ImportRows,
    PatientRow,
    PractitionerRow,
    ReadContext,
)


class _Contact(Element):
    relationship: list[CodeableConcept] = create_list_field()
    name: HumanName | None = None
    telecom: list[ContactPoint] = create_list_field()


class _Person(Resource):
    name: list[HumanName] = create_list_field()
    telecom: list[ContactPoint] = create_list_field()
    address: list[Address] = create_list_field()

    def get_phone_region(self, context: ReadContext) -> str | None:
        """Return None for someone abroad, whose national numbers could pass for French ones."""
        addresses = [address for address in self.address if address.is_current(context.today)]
        is_abroad = any(address.is_abroad(context.phone_region) for address in addresses)
        return None if is_abroad else context.phone_region


class _Patient(_Person):
    active: bool | None = None
    birth_date: str | None = None
    deceased_boolean: bool | None = None
    deceased_date_time: str | None = None
    contact: list[_Contact] = create_list_field()


def _select_name(names: list[HumanName]) -> HumanName:
    """Prefer the name that the person uses, such as a married name, to the official one."""
    priorities = {"usual": 0, "official": 1, "": 2}
    candidates = [name for name in names if name.family or name.text]
    if not candidates:
        raise RecordError(ProblemCode.MISSING_VALUE, ImportField.LAST_NAME)
    return min(candidates, key=lambda name: (not name.family, priorities.get(name.use, 3)))


def _read_phone(
    telecom: list[ContactPoint],
    region: str | None,
    entry: Entry,
    context: ReadContext,
    result: ImportRows,
) -> str | None:
    phones = [item for item in telecom if item.system == "phone" and item.value]
    current_phones = [item for item in phones if item.is_current(context.today)]
    for phone in sorted(current_phones, key=lambda item: (item.rank or 99, item.use != "mobile")):
        try:
            return parse_phone(phone.value, region)
        except ValueError:
            error = RecordError(ProblemCode.PHONE_IGNORED, ImportField.PHONE, phone.value)
            result.warnings.append(error.to_problem(entry.source))
    return None


def _read_address(addresses: list[Address], context: ReadContext) -> str | None:
    current_addresses = [
        item for item in addresses if item.is_current(context.today) and item.use != "billing"
    ]
    if not current_addresses:
        return None
    address = min(current_addresses, key=lambda item: item.use != "home")
    locality = f"{address.postal_code} {address.city}".strip()
    if not address.line:
        return address.text or locality or None
    return ", ".join(filter(None, [*address.line, locality]))


def read_patient(entry: Entry, context: ReadContext, result: ImportRows) -> None:
    patient = _Patient.model_validate(entry.content)
    name = _select_name(patient.name)
    region = patient.get_phone_region(context)
    given_names = name.given or next((other.given for other in patient.name if other.given), [])

    birth_date = None
    if patient.birth_date and is_partial_date(patient.birth_date):
        code = ProblemCode.PARTIAL_DATE_IGNORED
        warning = RecordError(code, ImportField.BIRTH_DATE, patient.birth_date)
        result.warnings.append(warning.to_problem(entry.source))
    elif patient.birth_date:
        field = ImportField.BIRTH_DATE
        birth_date = parse_local_datetime(patient.birth_date[:10], field, context.time_zone).date()

    contacts = [
        ContactRow(
            role=next(filter(None, (role.get_label() for role in contact.relationship)), ""),
            name=contact.name.get_full_name(),
            phone=_read_phone(contact.telecom, region, entry, context, result),
        )
        for contact in patient.contact
        if contact.name and contact.name.get_full_name()
    ]
    is_deceased = bool(patient.deceased_boolean or patient.deceased_date_time)
    result.patients.append(
        PatientRow(
            source=entry.source,
            external_ref=patient.get_external_ref(entry.full_url),
            aliases=entry.aliases,
            last_name=name.family or name.text,
            first_name=(" ".join(given_names) if name.family else "") or None,
            birth_date=birth_date,
            phone=_read_phone(patient.telecom, region, entry, context, result),
            address=_read_address(patient.address, context),
            contacts=contacts or None,
            is_active=False if is_deceased else patient.active,
        )
    )


def read_practitioner(entry: Entry, context: ReadContext, result: ImportRows) -> None:
    practitioner = _Person.model_validate(entry.content)
    emails = (item.value.lower() for item in practitioner.telecom if item.system == "email")
    result.practitioners.append(
        PractitionerRow(
            source=entry.source,
            external_ref=practitioner.get_external_ref(entry.full_url),
            aliases=entry.aliases,
            display_name=_select_name(practitioner.name).get_full_name(),
            email=next(filter(None, emails), None),
            phone=_read_phone(
                practitioner.telecom, practitioner.get_phone_region(context), entry, context, result
            ),
        )
    )
