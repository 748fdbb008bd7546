export type SqlValue = string | number | null;

export interface SqlResult {
  rows: Record<string, SqlValue>[];
  affectedRowCount: number;
}

/** One SQLite connection. Callers serialise access and issue BEGIN and COMMIT themselves. */
export interface SqlConnection {
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlResult>;
  close(): Promise<void>;
}

export interface Sqlite {
  /** Opens or creates the database `name` in storage that is private and excluded from backups. */
  open(name: string): Promise<SqlConnection>;
}
