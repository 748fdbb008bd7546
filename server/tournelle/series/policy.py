from collections.abc import Iterator

from tournelle.errors import ErrorCode, ForbiddenError, InvalidInputError
from tournelle.patients.models import CarePlanItem
from tournelle.practices.models import Practitioner
from tournelle.series.models import VisitSeries
from tournelle.series.planner import Planner
from tournelle.series.recurrence import list_rules
from tournelle.series.schemas import SeriesRule, VisitSeriesFields
from tournelle.sync.base import Values
from tournelle.sync.edit import Edit, PushContext
from tournelle.sync.models import Operation
from tournelle.sync.policy import Policy, Reference
from tournelle.sync.writer import get_column_values
from tournelle.visits.checks import check_new_values


class VisitSeriesPolicy(Policy[VisitSeries]):
    """A series is ended, never deleted. Each change plans its visits before the next applies."""

    model = VisitSeries
    fields_schema = VisitSeriesFields
    operations = frozenset({Operation.CREATE, Operation.UPDATE})
    create_only_columns = frozenset({"patient_id"})

    def list_references(self, values: Values) -> Iterator[Reference]:
        yield from super().list_references(values)
        item_ids = list(values.get("care_plan_item_ids", ()))
        for rule in map(SeriesRule.model_validate, values.get("earlier_rules", ())):
            item_ids += rule.care_plan_item_ids
            yield Practitioner.__tablename__, rule.practitioner_id
        for item_id in item_ids:
            yield CarePlanItem.__tablename__, item_id

    def check_create(self, context: PushContext, edit: Edit, row: VisitSeries) -> None:
        for rule in list_rules(row):
            check_series_permission(context, row, rule)
        check_rules(context, row)
        check_new_values(context, row, {"practitioner_id": row.practitioner_id})

    def check_update(self, context: PushContext, edit: Edit, row: VisitSeries) -> None:
        check_series_permission(context, row, list_rules(row)[-1])
        edited_series = VisitSeries.build_row(get_column_values(row) | edit.values)
        check_rules(context, edited_series)
        if edited_series.practitioner_id != row.practitioner_id:
            check_new_values(context, row, {"practitioner_id": edited_series.practitioner_id})

    def create_row(self, context: PushContext, edit: Edit) -> VisitSeries:
        series = super().create_row(context, edit)
        Planner.from_edit(context, edit).plan_patient(series.patient_id)
        return series

    def update_row(self, context: PushContext, edit: Edit, row: VisitSeries) -> None:
        planner = Planner.from_edit(context, edit)
        is_replanned = bool(edit.values.keys() - {"kept_orders"})
        previous_series = VisitSeries.build_row(get_column_values(row))
        previous_rev = row.rev
        try:
            super().update_row(context, edit, row)
        finally:
            # An edit that lost one merge group may have applied another.
            if row.rev != previous_rev and is_replanned:
                planner.reattach_visits(previous_series, row)
                planner.plan_patient(row.patient_id)
            if row.rev != previous_rev and "kept_orders" in edit.values:
                planner.apply_kept_orders(row)


def check_series_permission(context: PushContext, series: VisitSeries, rule: SeriesRule) -> None:
    practitioner = context.practitioner
    if not practitioner.can_plan and rule.practitioner_id != practitioner.id:
        message = f"Practitioner {practitioner.id} cannot plan series {series.id}"
        raise ForbiddenError(ErrorCode.PLANNING_RIGHT_REQUIRED, message)


def check_rules(context: PushContext, series: VisitSeries) -> None:
    for rule in list_rules(series):
        if (rule.interval_days is None) == (rule.weekdays is None):
            message = "Exactly one of intervalDays and weekdays must be set"
            raise InvalidInputError(ErrorCode.INVALID_INPUT, message)
        times = [time for time in rule.times if time]
        if not times or len(set(times)) < len(times):
            message = "times must hold at least one time, and none twice"
            raise InvalidInputError(ErrorCode.INVALID_INPUT, message)
        for time in times:
            check_new_values(context, series, {"time": time})
        check_new_values(context, series, {"care_plan_item_ids": rule.care_plan_item_ids})
