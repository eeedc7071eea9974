import ChipField from './ChipField';
import SelectField from './SelectField';

// More chips than this would take too much of a small screen.
const MAX_CHIP_COUNT = 4;

/** A ChipField for a few `options`, and a SelectField for many. */
export default function ChoiceField(props) {
  const Field = props.options.length > MAX_CHIP_COUNT ? SelectField : ChipField;
  return <Field {...props} />;
}
