const lastTurnsByKey = new Map();

/**
 * Waits until every earlier caller with the same key has ended its turn, within this process.
 * Returns the function that ends this turn, which is safe to call more than once.
 */
export async function waitForTurn(key) {
  const previousTurn = lastTurnsByKey.get(key);
  let resolveTurn;
  const turn = new Promise((resolve) => (resolveTurn = resolve));
  lastTurnsByKey.set(key, turn);

  await previousTurn;
  return function endTurn() {
    if (lastTurnsByKey.get(key) === turn) lastTurnsByKey.delete(key);
    resolveTurn();
  };
}
