import type { FieldDef, Pool, PoolClient, QueryResultRow } from 'pg';

/** Runs parameterised SQL. Result columns are renamed from snake_case to camelCase. */
export type SqlClient = {
  queryRows: <Row>(text: string, values?: unknown[]) => Promise<Row[]>;
  queryRow: <Row>(text: string, values?: unknown[]) => Promise<Row | null>;
  execute: (text: string, values?: unknown[]) => Promise<void>;
  /** Inserts `record`, whose keys are the camelCase names of the table's columns. */
  insertRow: (table: string, record: object) => Promise<void>;
  updateRow: (table: string, id: string, changes: object) => Promise<void>;
};

const toCamelCase = (name: string): string =>
  name.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase());
const toSnakeCase = (name: string): string => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

type Statement = { name: string; toRow?: (columns: unknown[]) => QueryResultRow };

// A named statement is parsed once per connection. SQL text never contains values, so the map is bounded.
const statementsByText = new Map<string, Statement>();

const getStatement = (text: string): Statement => {
  const statement = statementsByText.get(text) ?? { name: `statement_${statementsByText.size}` };
  statementsByText.set(text, statement);
  return statement;
};

const createRowMapper = (fields: FieldDef[]): NonNullable<Statement['toRow']> => {
  const keys = fields.map((field) => toCamelCase(field.name));
  // Copies of one template share a hidden class. V8 turns an object that gains many keys into a hash table.
  const template = Object.fromEntries(keys.map((key) => [key, null]));
  return (columns) => {
    const row: QueryResultRow = { ...template };
    keys.forEach((key, index) => (row[key] = columns[index]));
    return row;
  };
};

export const createSqlClient = (connection: Pool | PoolClient): SqlClient => {
  const queryRows = async <Row>(text: string, values: unknown[] = []): Promise<Row[]> => {
    const statement = getStatement(text);
    const result = await connection.query<unknown[]>({
      name: statement.name,
      text,
      values,
      rowMode: 'array',
    });
    statement.toRow ??= createRowMapper(result.fields);
    return result.rows.map(statement.toRow) as Row[];
  };

  const execute = async (text: string, values?: unknown[]): Promise<void> => {
    await queryRows(text, values);
  };

  return {
    queryRows,
    execute,
    queryRow: async <Row>(text: string, values?: unknown[]) =>
      (await queryRows<Row>(text, values))[0] ?? null,
    insertRow: (table, record) => {
      const columns = Object.keys(record).map(toSnakeCase);
      const placeholders = columns.map((_column, index) => `$${index + 1}`);
      return execute(
        `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})`,
        Object.values(record),
      );
    },
    updateRow: (table, id, changes) => {
      const entries = Object.entries(changes as Record<string, unknown>).filter(
        ([, value]) => value !== undefined,
      );
      if (entries.length === 0) return Promise.resolve();
      const assignments = entries.map(([key], index) => `${toSnakeCase(key)} = $${index + 2}`);
      return execute(`UPDATE ${table} SET ${assignments.join()} WHERE id = $1`, [
        id,
        ...entries.map(([, value]) => value),
      ]);
    },
  };
};
