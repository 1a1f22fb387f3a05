import type { DataSource, EntityTarget, ObjectLiteral } from 'typeorm';

/** Returns a SQL select list whose rows have the shape of `entity`. */
export function buildSelectList(
  dataSource: DataSource,
  entity: EntityTarget<ObjectLiteral>,
): string {
  return dataSource
    .getMetadata(entity)
    .columns.map(column => `${column.databaseName} AS "${column.propertyName}"`)
    .join(', ');
}
