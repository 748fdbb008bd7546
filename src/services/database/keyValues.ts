import type { Reader, Transaction } from './database';
import { parseJson } from './json';

/** An object that is stored under one key. Fields that were never written take their defaults. */
export class StoredValue<Value extends object> {
  constructor(
    private readonly key: string,
    private readonly defaults: Value,
  ) {}

  async read({ query }: Reader): Promise<Value> {
    const row = await query
      .selectFrom('keyValues')
      .select('value')
      .where('key', '=', this.key)
      .executeTakeFirst();
    return { ...this.defaults, ...(row && parseJson<Partial<Value>>(row.value)) };
  }

  async update(transaction: Transaction, fields: Partial<Value>): Promise<Value> {
    return this.write(transaction, { ...(await this.read(transaction)), ...fields });
  }

  async write(transaction: Transaction, value: Value): Promise<Value> {
    await transaction.query
      .replaceInto('keyValues')
      .values({ key: this.key, value: JSON.stringify(value) })
      .execute();
    transaction.changedTables.add('keyValues');
    return value;
  }
}
