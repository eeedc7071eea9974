import { formatMoneyInput, getCurrencyExponent, getCurrencySymbol } from '../../lib/format/money';
import TextField from './TextField';

/**
 * A TextField for an amount in `currency`. Its value is the typed text: fill it with
 * `formatMoneyInput`, and read it with `parseMoney`, which returns null for an invalid amount.
 */
export default function MoneyField({
  currency,
  value,
  onChange,
  isLarge = false,
  ...textFieldProps
}) {
  const symbol = getCurrencySymbol(currency);
  const placeholder = formatMoneyInput(0, currency);
  // A centered amount carries the symbol inside its text, so that the two stay adjacent.
  const displayProps = isLarge
    ? { value: value ? `${symbol}${value}` : '', placeholder: `${symbol}${placeholder}` }
    : { value, placeholder, prefix: symbol };

  return (
    <TextField
      inputMode={getCurrencyExponent(currency) === 0 ? 'numeric' : 'decimal'}
      selectTextOnFocus
      isLarge={isLarge}
      onChange={(text) => onChange(text.replace(symbol, ''))}
      {...displayProps}
      {...textFieldProps}
    />
  );
}
