export type BindValue = string | number | null;

/** The subset of expo-sqlite's database that the app uses, so tests can supply SQLite on Node. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: BindValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: BindValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}
