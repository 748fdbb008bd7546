from pydantic import Field

from tournelle.connector.problems import ImportField, Problem, ProblemCode
from tournelle.errors import ErrorBody
from tournelle.schemas import ApiModel

MAX_LISTED_PROBLEM_COUNT = 200


class ImportProblem(ApiModel):
    code: ProblemCode
    sheet: str | None
    row_number: int | None
    resource: str | None = Field(description="The FHIR resource, such as `Patient/7`.")
    field: ImportField | None
    value: str | None


class RecordCounts(ApiModel):
    created: int
    updated: int
    unchanged: int


class ImportReport(ApiModel):
    is_dry_run: bool
    patients: RecordCounts
    practitioners: RecordCounts
    care_plan_items: RecordCounts
    visits: RecordCounts
    rejection_count: int
    rejections: list[ImportProblem] = Field(description=f"The first {MAX_LISTED_PROBLEM_COUNT}.")
    warning_count: int
    warnings: list[ImportProblem] = Field(description=f"The first {MAX_LISTED_PROBLEM_COUNT}.")
    skipped_resource_types: dict[str, int]
    ignored_columns: list[str]
    ignored_sheets: list[str]


class RefusedFileBody(ErrorBody):
    problem: ImportProblem | None = Field(default=None, description="Why the file is refused.")


def describe_problem(problem: Problem) -> ImportProblem:
    return ImportProblem(
        code=problem.code,
        sheet=problem.source.sheet,
        row_number=problem.source.row_number,
        resource=problem.source.resource,
        field=problem.field,
        value=problem.value,
    )


def describe_first_problems(problems: list[Problem]) -> list[ImportProblem]:
    ordered_problems = sorted(
        problems, key=lambda problem: (problem.source.sheet or "", problem.source.row_number or 0)
    )
    return [describe_problem(problem) for problem in ordered_problems[:MAX_LISTED_PROBLEM_COUNT]]
