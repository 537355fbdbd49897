import type { SqlValue } from '../services/sqlDriver';

/** SQL text with its positional parameters. */
export interface SqlFragment {
  text: string;
  parameters: SqlValue[];
}

/**
 * Template tag that binds each interpolated value as a parameter and inlines each interpolated
 * fragment, so user text never becomes SQL.
 */
export function sql(
  strings: TemplateStringsArray,
  ...values: (SqlValue | SqlFragment)[]
): SqlFragment {
  let text = strings[0] ?? '';
  const parameters: SqlValue[] = [];
  values.forEach((value, index) => {
    const fragment =
      typeof value === 'object' && value !== null ? value : { text: '?', parameters: [value] };
    text += fragment.text + strings[index + 1];
    parameters.push(...fragment.parameters);
  });
  return { text, parameters };
}

/** Wraps SQL `text` that the program itself supplies, such as a table name. Never pass user text. */
export function createRawSql(text: string): SqlFragment {
  return { text, parameters: [] };
}

export function joinSql(fragments: SqlFragment[], separator: string): SqlFragment {
  return {
    text: fragments.map((fragment) => fragment.text).join(separator),
    parameters: fragments.flatMap((fragment) => fragment.parameters),
  };
}

/** Returns a subquery of `values` for `IN`. It binds one JSON array, whatever their count. */
export function buildValueList(values: readonly unknown[]): SqlFragment {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
