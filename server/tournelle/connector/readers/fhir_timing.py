"""Formats a FHIR Timing as the frequency of a care plan item, in French."""

from tournelle.connector.readers.fhir_elements import (
    CodeableConcept,
    Element,
    Period,
    Quantity,
    create_list_field,
)

_UNIT_NAMES = {
    "s": ("seconde", "secondes"),
    "min": ("minute", "minutes"),
    "h": ("heure", "heures"),
    "d": ("jour", "jours"),
    "wk": ("semaine", "semaines"),
    "mo": ("mois", "mois"),
    "a": ("an", "ans"),
}
_DAY_NAMES = {
    "mon": "lundi",
    "tue": "mardi",
    "wed": "mercredi",
    "thu": "jeudi",
    "fri": "vendredi",
    "sat": "samedi",
    "sun": "dimanche",
}
_EVENT_NAMES = {
    "MORN": "matin",
    "NOON": "midi",
    "AFT": "après-midi",
    "EVE": "soir",
    "NIGHT": "nuit",
    "HS": "au coucher",
    "WAKE": "au réveil",
    "AC": "avant les repas",
    "PC": "après les repas",
}


class _Repeat(Element):
    bounds_period: Period | None = None
    bounds_duration: Quantity | None = None
    count: int | None = None
    count_max: int | None = None
    frequency: int = 1
    frequency_max: int | None = None
    period: float | None = None
    period_max: float | None = None
    period_unit: str = ""
    day_of_week: list[str] = create_list_field()
    time_of_day: list[str] = create_list_field()
    when: list[str] = create_list_field()


class Timing(Element):
    repeat: _Repeat | None = None
    code: CodeableConcept | None = None


def _format_range(minimum: float, maximum: float | None) -> str:
    return f"{minimum:g} à {maximum:g}" if maximum else f"{minimum:g}"


def _format_rate(repeat: _Repeat) -> str:
    if not repeat.period or repeat.period_unit not in _UNIT_NAMES:
        return ""
    singular, plural = _UNIT_NAMES[repeat.period_unit]
    count = _format_range(repeat.frequency, repeat.frequency_max)
    if repeat.period == 1 and not repeat.period_max:
        return f"{count} fois par {singular}"
    determiner = "tous" if repeat.period_unit in ("d", "mo", "a") else "toutes"
    period = _format_range(repeat.period, repeat.period_max)
    return f"{count} fois {determiner} les {period} {plural}"


def _format_limit(repeat: _Repeat) -> str:
    if repeat.count:
        return f"{_format_range(repeat.count, repeat.count_max)} fois au total"
    duration = repeat.bounds_duration
    if duration is None:
        return ""
    if duration.code not in _UNIT_NAMES:
        return f"pendant {duration.format_text()}"
    singular, plural = _UNIT_NAMES[duration.code]
    return f"pendant {duration.value} {singular if duration.value == '1' else plural}"


def format_timing(timing: Timing) -> str:
    if timing.code and timing.code.text:
        return timing.code.text
    if not timing.repeat:
        return timing.code.get_label() if timing.code else ""
    parts = [
        _format_rate(timing.repeat) or (timing.code.get_label() if timing.code else ""),
        *(_DAY_NAMES.get(day, day) for day in timing.repeat.day_of_week),
        *(_EVENT_NAMES.get(event, event) for event in timing.repeat.when),
        *(time[:5] for time in timing.repeat.time_of_day),
        _format_limit(timing.repeat),
    ]
    return ", ".join(filter(None, parts))
