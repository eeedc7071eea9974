/** The `CurrencyTotals` schema: the sum of `getAmountCents(row)` for each `row.currency`. */
export function sumByCurrency(rows, getAmountCents) {
  const totals = new Map();
  for (const row of rows) {
    totals.set(row.currency, (totals.get(row.currency) ?? 0) + getAmountCents(row));
  }
  return [...totals]
    .filter(([, amountCents]) => amountCents > 0)
    .map(([currency, amountCents]) => ({ currency, amount_cents: amountCents }));
}
