"""Reads FHIR CarePlan and ServiceRequest resources as care plan items."""

import calendar
import datetime as dt
from collections import Counter

from pydantic import AliasChoices, Field

from tournelle.connector.problems import ImportField, ProblemCode, RecordError
from tournelle.connector.readers.fhir_elements import (
    Annotation,
    CodeableConcept,
    Element,
    Entry,
    Period,
    Quantity,
    Reference,
    Resource,
    Text,
    create_list_field,
    is_partial_date,
    parse_local_datetime,
)
from tournelle.connector.readers.fhir_timing import Timing, format_timing
from tournelle.connector.readers.rows import CarePlanRow, CareRow, ImportRows, ReadContext
from tournelle.connector.readers.text import fold_text

PROHIBITION_PREFIX = "NE PAS FAIRE : "

_ENDED_STATUSES = {
    "draft",
    "on-hold",
    "revoked",
    "completed",
    "cancelled",
    "stopped",
    "entered-in-error",
}


class _Care(Element):
    """What a ServiceRequest and the detail of a CarePlan activity have in common."""

    code: CodeableConcept | None = None
    description: Text = ""
    status: str = ""
    do_not_perform: bool = False
    timing: Timing | None = Field(
        None, validation_alias=AliasChoices("occurrenceTiming", "scheduledTiming")
    )
    period: Period | None = Field(
        None, validation_alias=AliasChoices("occurrencePeriod", "scheduledPeriod")
    )
    scheduled_string: Text = ""
    product_codeable_concept: CodeableConcept | None = None
    product_reference: Reference | None = None
    quantity: Quantity | None = Field(
        None, validation_alias=AliasChoices("quantityQuantity", "quantity")
    )
    daily_amount: Quantity | None = None

    def format_dose(self) -> str:
        parts = [
            self.product_codeable_concept.get_label() if self.product_codeable_concept else "",
            self.product_reference.display if self.product_reference else "",
            self.quantity.format_text() if self.quantity else "",
            f"{self.daily_amount.format_text()} par jour" if self.daily_amount else "",
        ]
        return ", ".join(filter(None, parts))


class _ServiceRequest(Resource, _Care):
    subject: Reference | None = None
    occurrence_date_time: str | None = None
    authored_on: str | None = None
    as_needed_boolean: bool = False
    as_needed_codeable_concept: CodeableConcept | None = None
    order_detail: list[CodeableConcept] = create_list_field()
    body_site: list[CodeableConcept] = create_list_field()
    note: list[Annotation] = create_list_field()
    patient_instruction: Text = ""


class _Activity(Element):
    id: Text = ""
    detail: _Care | None = None
    reference: Reference | None = None


class _CarePlan(Resource):
    status: str = ""
    title: Text = ""
    description: Text = ""
    category: list[CodeableConcept] = create_list_field()
    subject: Reference | None = None
    period: Period | None = None
    created: str | None = None
    activity: list[_Activity] = create_list_field()


def _parse_bound(text: str | None, field: ImportField, context: ReadContext) -> dt.date | None:
    """Read a year or a month as its first day for a start, and as its last day for an end."""
    if not text:
        return None
    if not is_partial_date(text):
        return parse_local_datetime(text, field, context.time_zone).date()
    first_day = parse_local_datetime(f"{text}-01-01"[:10], field, context.time_zone).date()
    if field is ImportField.START_DATE:
        return first_day
    month = 12 if len(text) == len("yyyy") else first_day.month
    return dt.date(first_day.year, month, calendar.monthrange(first_day.year, month)[1])


def _get_patient_key(subject: Reference | None) -> str:
    if subject is None or not subject.get_key():
        raise RecordError(ProblemCode.MISSING_VALUE, ImportField.PATIENT)
    return subject.get_key()


def _build_row(
    care: _Care, entry: Entry, context: ReadContext, *, patient_key: str, default_period: Period
) -> CareRow:
    codings = care.code.coding if care.code else []
    code_label = care.code.get_label() if care.code else ""
    label = code_label or care.description or next((coding.code for coding in codings), "")
    if not label:
        raise RecordError(ProblemCode.MISSING_VALUE, ImportField.CARE)
    repeat = care.timing.repeat if care.timing else None
    period = care.period or (repeat.bounds_period if repeat else None) or Period()
    start, end = period.start or default_period.start, period.end or default_period.end
    instructions = [care.format_dose(), care.description if code_label else ""]
    return CareRow(
        source=entry.source,
        external_ref=fold_text(label),
        patient_key=patient_key,
        label=PROHIBITION_PREFIX + label if care.do_not_perform else label,
        # Act codes are billed, so a clinical code such as SNOMED CT's is not one.
        act_code=next((c.code for c in codings if "ngap" in c.system.lower()), None),
        instructions="\n".join(filter(None, instructions)) or None,
        frequency=(format_timing(care.timing) if care.timing else care.scheduled_string) or None,
        start_date=_parse_bound(start, ImportField.START_DATE, context),
        end_date=_parse_bound(end, ImportField.END_DATE, context),
        is_ended=care.status in _ENDED_STATUSES,
    )


def read_service_request(entry: Entry, context: ReadContext, result: ImportRows) -> None:
    request = _ServiceRequest.model_validate(entry.content)
    row = _build_row(
        request,
        entry,
        context,
        patient_key=_get_patient_key(request.subject),
        default_period=Period(
            start=request.occurrence_date_time or request.authored_on,
            end=request.occurrence_date_time,
        ),
    )
    row.external_ref = f"ServiceRequest/{request.get_external_ref(entry.full_url)}"
    row.aliases = entry.aliases
    instructions = [
        row.instructions,
        *(concept.get_label() for concept in [*request.order_detail, *request.body_site]),
        *(note.text for note in request.note),
        request.patient_instruction,
    ]
    row.instructions = "\n".join(filter(None, instructions)) or None
    condition = request.as_needed_codeable_concept
    if condition or request.as_needed_boolean:
        as_needed = (condition.get_label() if condition else "") or "si besoin"
        row.frequency = ", ".join(filter(None, [row.frequency, as_needed]))
    result.care_items.append(row)


def _get_activity_care(activity: _Activity) -> _Care | None:
    """Return None for a reference to a ServiceRequest, which is imported as its own resource."""
    reference = activity.reference
    if activity.detail or reference is None:
        return activity.detail
    if reference.get_key().startswith(("ServiceRequest/", "urn:")) or not reference.display:
        return None
    return _Care(description=reference.display)


def read_care_plan(entry: Entry, context: ReadContext, result: ImportRows) -> None:
    """Read one item for each activity, or one for the whole plan if it has no activity."""
    plan = _CarePlan.model_validate(entry.content)
    patient_key = _get_patient_key(plan.subject)
    plan_ref = plan.get_external_ref(entry.full_url)
    period = plan.period or Period()
    default_period = Period(start=period.start or plan.created, end=period.end)
    title = plan.title or next((category.get_label() for category in plan.category), "")
    whole_plan = _Care(code=CodeableConcept(text=title), description=plan.description)

    rows = []
    label_counts: Counter[str] = Counter()
    for activity in plan.activity or [_Activity(detail=whole_plan)]:
        if care := _get_activity_care(activity):
            row = _build_row(
                care, entry, context, patient_key=patient_key, default_period=default_period
            )
            # An activity's index changes when the plan is edited, so its label identifies it.
            label_counts[row.external_ref] += 1
            activity_ref = activity.id or f"{row.external_ref}/{label_counts[row.external_ref]}"
            row.external_ref = f"CarePlan/{plan_ref}/{activity_ref}"
            row.plan_ref = plan_ref
            row.is_ended = row.is_ended or plan.status in _ENDED_STATUSES
            rows.append(row)
    result.care_items += rows
    result.care_plans.append(
        CarePlanRow(
            source=entry.source,
            external_ref=plan_ref,
            patient_key=patient_key,
            activity_refs=[row.external_ref for row in rows],
        )
    )
