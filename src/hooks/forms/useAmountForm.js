import { useForm, useWatch } from 'react-hook-form';

import { formatMoneyInput, parseMoney } from '../../lib/format/money';

/**
 * Returns a `form` for AmountField, its current `values`, and the entered `amountCents`, which is 0
 * while the text is not an amount. Without `initialCents`, the field starts empty.
 */
export function useAmountForm({ currency, initialCents, otherDefaults }) {
  const initialText = initialCents === undefined ? '' : formatMoneyInput(initialCents, currency);
  const form = useForm({
    mode: 'onChange',
    defaultValues: { amount: initialText, ...otherDefaults },
  });
  const values = useWatch({ control: form.control });
  return { form, values, amountCents: parseMoney(values.amount, currency) ?? 0 };
}
