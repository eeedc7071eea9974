const isEqual = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/**
 * Compares three versions of a record: the `base` that an editor opened, the user's `edited` one,
 * and the server's `latest`. Returns the user's `changes`, and the `conflictNames` of those fields
 * that were also changed elsewhere, to another value.
 */
export function compareEdits({ base, edited, latest }) {
  const changedNames = Object.keys(edited).filter(
    (name) => !isEqual(edited[name], base[name]) && !isEqual(edited[name], latest[name]),
  );
  return {
    changes: Object.fromEntries(changedNames.map((name) => [name, edited[name]])),
    conflictNames: changedNames.filter((name) => !isEqual(latest[name], base[name])),
  };
}

export function omitFields(record, names) {
  return Object.fromEntries(Object.entries(record).filter(([name]) => !names.includes(name)));
}
