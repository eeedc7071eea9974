const isEqual = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/**
 * Compares three versions of a record: the `base` that an editor opened, the user's `edited` one,
 * and the server's `latest`. Returns the user's `changes`, and the `conflictNames` of those fields
 * that were also changed elsewhere, to another value. The fields in `linkedNames` depend on each
 * other, so a change to one counts as a change to all.
 */
export function compareEdits({ base, edited, latest, linkedNames = [] }) {
  function isChangedIn(version, fieldName) {
    const names = linkedNames.includes(fieldName) ? linkedNames : [fieldName];
    return names.some((name) => !isEqual(version[name], base[name]));
  }

  const changedNames = Object.keys(edited).filter(
    (name) => isChangedIn(edited, name) && !isEqual(edited[name], latest[name]),
  );
  return {
    changes: Object.fromEntries(changedNames.map((name) => [name, edited[name]])),
    conflictNames: changedNames.filter((name) => isChangedIn(latest, name)),
  };
}

/** The fields of `edited` that differ from `base`. Saving only those keeps changes made elsewhere. */
export function pickEdits(base, edited) {
  const names = Object.keys(base).filter((name) => !isEqual(edited[name], base[name]));
  return Object.fromEntries(names.map((name) => [name, edited[name]]));
}

export function omitFields(record, names) {
  return Object.fromEntries(Object.entries(record).filter(([name]) => !names.includes(name)));
}
