export interface SqlStatement {
  text: string;
  values: unknown[];
}

/** Collects the values of one statement. Its text depends on the calls, never on the values. */
export class SqlParameters {
  readonly values: unknown[] = [];

  /** Returns the placeholder for `value`. An undefined `value` binds as NULL. */
  bindValue(value: unknown, sqlType: string): string {
    this.values.push(value ?? null);
    return `$${this.values.length}::${sqlType}`;
  }

  /** Returns a condition that every row satisfies when `value` is undefined. */
  bindFilter(
    value: unknown,
    sqlType: string,
    buildCondition: (placeholder: string) => string,
  ): string {
    const placeholder = this.bindValue(value, sqlType);
    return `(${placeholder} IS NULL OR ${buildCondition(placeholder)})`;
  }
}
