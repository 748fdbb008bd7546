import { type RawBuilder, sql } from 'kysely';
import type { JsonText } from './tables';

export function parseJson<Value>(text: JsonText<Value>): Value {
  return JSON.parse(text) as Value;
}

/** Parses the rows of a `select('record')`, and leaves out those whose deletion is pending. */
export function parseRecords<Value>(rows: readonly { record: JsonText<Value> | null }[]): Value[] {
  return rows.flatMap(({ record }) => (record === null ? [] : [parseJson(record)]));
}

/** A table of `values` with the column `value`. It takes one parameter, whatever their number. */
export function toJsonTable(values: readonly unknown[]): RawBuilder<unknown> {
  return sql`json_each(${JSON.stringify(values)})`;
}

/** The right side of an `in` comparison with any number of `values`. */
export function toSqlList(values: Iterable<string>): RawBuilder<string> {
  return sql`(select value from ${toJsonTable([...values])})`;
}
