const statementNamesByText = new Map();

/**
 * For SQL that is composed of optional parts: `bind(value, type)` returns the value's placeholder.
 */
export function createParameters() {
  const values = [];
  return { values, bind: (value, type) => `$${values.push(value)}::${type}` };
}

/**
 * Names a composed statement, so that each connection parses and plans it once. The number of
 * distinct texts must be bounded.
 */
export function prepareStatement(text, values) {
  if (!statementNamesByText.has(text)) {
    statementNamesByText.set(text, `composed_${statementNamesByText.size}`);
  }
  return { name: statementNamesByText.get(text), text, values };
}
