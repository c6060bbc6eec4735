import {DefaultNamingStrategy, type Table} from 'typeorm';

/** Names foreign keys as PostgreSQL does, so that a plain REFERENCES in a migration matches its entity. */
export class PostgresNamingStrategy extends DefaultNamingStrategy {
  override foreignKeyName(table: Table | string, columns: string[]): string {
    return `${this.getTableName(table)}_${columns.join('_')}_fkey`;
  }
}
