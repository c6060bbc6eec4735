import Table from 'cli-table3';

const PLAIN = {style: {head: [], border: [], compact: true}};
// The library's layout time grows with the square of the rows.
const ROWS_PER_TABLE = 100;

function heading(field: string): string {
  return field.replace(/[A-Z]/g, ' $&').toUpperCase();
}

function cell(value: unknown): string {
  if (typeof value === 'boolean') {
    return value ? 'yes' : 'no';
  }
  return value instanceof Date ? value.toISOString() : String(value ?? '');
}

function draw(rows: string[][], head: string[] = []): string {
  const table = new Table({head, ...PLAIN});
  table.push(...rows);
  return table.toString();
}

/** A list gets a row for each record; a single record gets a row for each field. */
export function formatTable(result: object): string {
  if (!Array.isArray(result)) {
    return draw(
      Object.entries(result).map(([field, value]) => [
        heading(field),
        cell(value),
      ]),
    );
  }
  const tables: string[] = [];
  for (let start = 0; start < result.length; start += ROWS_PER_TABLE) {
    const records = result.slice(start, start + ROWS_PER_TABLE);
    tables.push(
      draw(
        records.map(record => Object.values(record).map(cell)),
        Object.keys(records[0]).map(heading),
      ),
    );
  }
  return tables.join('\n') || 'None yet.';
}
