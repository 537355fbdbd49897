import { buildValueList, createRawSql, joinSql, sql, type SqlFragment } from './sql';

export type Scalar = string | number | boolean | null;

export interface Operators {
  $eq?: Scalar;
  $ne?: Scalar;
  $gt?: string | number;
  $gte?: string | number;
  $lt?: string | number;
  $lte?: string | number;
  $in?: readonly Scalar[];
  /** Matches an array that contains the value. */
  $elemMatch?: { $eq: string };
}

/**
 * The subset of RxDB's Mango selectors that compiles to SQL. Any other operator throws, because
 * matching in JavaScript would read the whole table.
 */
export interface Selector {
  [path: string]: Scalar | Operators | Selector[] | undefined;
  $and?: Selector[];
  $or?: Selector[];
}

export type Sort = Record<string, 'asc' | 'desc'>[];

const FIELD_PATH = /^\w+(\.\w+)*$/;
const COMPARISONS: Record<string, string> = { $gt: '>', $gte: '>=', $lt: '<', $lte: '<=' };

function buildJsonPath(path: string): SqlFragment {
  if (!FIELD_PATH.test(path)) throw new Error(`Invalid field path: ${JSON.stringify(path)}`);
  return createRawSql(`'$.${path}'`);
}

/** Returns the SQL expression of the field at `path`, spelled as in the expression indexes. */
export function buildFieldSql(path: string, tableAlias?: string): SqlFragment {
  const prefix = tableAlias ? `${tableAlias}.` : '';
  return createRawSql(
    path === 'id' ? `${prefix}id` : `(${prefix}data ->> ${buildJsonPath(path).text})`,
  );
}

function compileComparison(
  path: string,
  operator: string,
  operand: Exclude<Scalar, null>,
): SqlFragment {
  // A boolean is a literal, so that the planner can match it to the condition of a partial index.
  const value = typeof operand === 'boolean' ? createRawSql(operand ? '1' : '0') : operand;
  const comparison = sql`${buildFieldSql(path)} ${createRawSql(operator)} ${value}`;
  if (!path.includes('.')) return comparison;
  // A top-level field has one type. A nested value may have any, and SQL equates true with 1.
  const jsonTypes = { string: `'text'`, number: `'integer', 'real'`, boolean: `'true', 'false'` };
  const expectedTypes = createRawSql(jsonTypes[typeof operand as keyof typeof jsonTypes]);
  return sql`(${comparison} AND json_type(data, ${buildJsonPath(path)}) IN (${expectedTypes}))`;
}

function compileEquality(path: string, operand: Scalar): SqlFragment {
  return operand === null
    ? sql`${buildFieldSql(path)} IS NULL`
    : compileComparison(path, '=', operand);
}

function compileAlternatives(alternatives: SqlFragment[]): SqlFragment {
  return alternatives.length === 0 ? sql`0` : sql`(${joinSql(alternatives, ' OR ')})`;
}

function compileMembership(path: string, operands: Scalar[]): SqlFragment {
  if (operands.length < 2 || path.includes('.') || operands.includes(null)) {
    return compileAlternatives(operands.map((operand) => compileEquality(path, operand)));
  }
  return sql`${buildFieldSql(path)} IN ${buildValueList(operands)}`;
}

function compileOperator(path: string, operator: string, operand: unknown): SqlFragment {
  const comparison = COMPARISONS[operator];
  if (comparison) return compileComparison(path, comparison, operand as string | number);
  switch (operator) {
    case '$eq':
      return compileEquality(path, operand as Scalar);
    case '$ne':
      if (operand === null) return sql`${buildFieldSql(path)} IS NOT NULL`;
      return sql`(${compileEquality(path, operand as Scalar)}) IS NOT 1`;
    case '$in':
      return compileMembership(path, operand as Scalar[]);
    case '$elemMatch':
      return sql`EXISTS (SELECT 1 FROM json_each(data, ${buildJsonPath(path)}) WHERE value = ${(operand as { $eq: string }).$eq})`;
    default:
      throw new Error(`Unsupported query operator ${operator} on field ${path}`);
  }
}

/** Compiles `selector` to a WHERE condition on the `id` and `data` columns. */
export function compileSelector(selector: Selector): SqlFragment {
  const conditions = Object.entries(selector).flatMap(([path, condition]): SqlFragment[] => {
    if (condition === undefined) return [];
    if (Array.isArray(condition)) {
      const operands = condition.map(compileSelector);
      if (path === '$and') return operands;
      if (path === '$or') return [compileAlternatives(operands)];
      throw new Error(`Unsupported query operator ${path}`);
    }
    if (condition === null || typeof condition !== 'object')
      return [compileEquality(path, condition)];
    return Object.entries(condition).map(([operator, operand]) =>
      compileOperator(path, operator, operand),
    );
  });
  return conditions.length === 0 ? sql`1` : sql`(${joinSql(conditions, ' AND ')})`;
}

/** Compiles the ORDER BY, LIMIT and OFFSET clauses. A `limit` of -1 returns every row. */
export function compilePage(sort: Sort, limit = -1, offset = 0): SqlFragment {
  const terms = sort
    .flatMap(Object.entries)
    .map(([path, direction]) =>
      direction === 'desc' ? sql`${buildFieldSql(path)} DESC` : buildFieldSql(path),
    );
  const orderBy = terms.length > 0 ? sql`ORDER BY ${joinSql(terms, ', ')}` : sql``;
  // SQLite compiles a statement again on each run if its LIMIT is a bare parameter.
  return sql`${orderBy} LIMIT CAST(${limit} AS INTEGER) OFFSET ${offset}`;
}
