// Keeps a statement far below SQLite's limit of 32766 bound parameters.
const ROWS_PER_STATEMENT = 500;

function toColumnName(field) {
  return field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/**
 * Maps objects with camelCase `fields` to the snake_case columns of `tableName`.
 * SQLite stores `booleanFields` as 0 and 1.
 */
export function defineTable(tableName, fields, booleanFields = []) {
  const columns = fields.map(toColumnName);
  const selectList = fields
    .map((field, index) => `${columns[index]} AS ${field}`)
    .join(', ');
  const insertClause = `INSERT INTO ${tableName} (${columns.join(', ')})`;
  const placeholders = `(${fields.map(() => '?').join(', ')})`;

  function toParameters(item) {
    return fields.map(field =>
      booleanFields.includes(field) ? Number(item[field]) : item[field],
    );
  }

  async function selectRows(execute, clauses = '', parameters = []) {
    const rows = await execute(
      `SELECT ${selectList} FROM ${tableName} ${clauses}`,
      parameters,
    );
    for (const field of booleanFields) {
      for (const row of rows) {
        row[field] = row[field] === 1;
      }
    }
    return rows;
  }

  async function insertRows(execute, items) {
    for (let index = 0; index < items.length; index += ROWS_PER_STATEMENT) {
      const batch = items.slice(index, index + ROWS_PER_STATEMENT);
      await execute(
        `${insertClause} VALUES ${batch.map(() => placeholders).join(', ')}`,
        batch.flatMap(toParameters),
      );
    }
  }

  async function upsertRow(execute, item) {
    const assignments = columns.map(column => `${column} = excluded.${column}`);
    await execute(
      `${insertClause} VALUES ${placeholders}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
      toParameters(item),
    );
  }

  async function deleteRows(execute, clauses = '', parameters = []) {
    await execute(`DELETE FROM ${tableName} ${clauses}`, parameters);
  }

  async function replaceRows(execute, items) {
    await deleteRows(execute);
    await insertRows(execute, items);
  }

  return {selectRows, insertRows, upsertRow, deleteRows, replaceRows};
}
