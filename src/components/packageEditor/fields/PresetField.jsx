import { includeValue } from '../../../lib/presets';
import SelectField from '../../forms/SelectField';

/** Chooses one of the numbers in `presets`, each named by `formatValue`. Also SelectField's props. */
export default function PresetField({ presets, formatValue, value, ...fieldProps }) {
  const options = includeValue(presets, value).map((preset) => ({
    value: preset,
    label: formatValue(preset),
  }));
  return <SelectField options={options} value={value} {...fieldProps} />;
}
