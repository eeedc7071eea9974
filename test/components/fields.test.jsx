import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import FormField from '../../src/components/forms/FormField';
import PhoneField from '../../src/components/forms/PhoneField';
import Stepper from '../../src/components/forms/Stepper';
import SwitchRow from '../../src/components/forms/SwitchRow';
import DateField from '../../src/components/forms/dates/DateField';
import TimeField from '../../src/components/forms/dates/TimeField';
import DateRangeSheet from '../../src/components/sheets/DateRangeSheet';
import Button from '../../src/components/ui/controls/Button';
import { pressButton, pressByRole, renderScreen } from '../support';

const onChange = jest.fn();

function TitleForm() {
  const { control, handleSubmit } = useForm({ defaultValues: { title: '' } });
  return (
    <>
      <FormField
        control={control}
        name="title"
        label="Title"
        rules={{ required: 'Enter a title.' }}
      />
      <Button label="Save" onPress={handleSubmit(onChange)} />
    </>
  );
}

test('FormField shows the validation error beside the field', async () => {
  await renderScreen(TitleForm);
  await pressButton('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a title.');
});

test.each([
  ['+61 491 570 156', '+61 491 570 156'],
  ['4065550142', '(406) 555-0142'],
  ['0491570156', '049 157 0156'],
  ['+', '+'],
])('PhoneField masks %s as %s', async (typedText, expectedText) => {
  await renderScreen(() => <PhoneField label="Phone" value="" onChange={onChange} />);
  fireEvent.changeText(screen.getByLabelText('Phone'), typedText);
  expect(onChange).toHaveBeenCalledWith(expectedText);
});

test('Stepper disables the increase button at max', async () => {
  await renderScreen(() => <Stepper label="Party size" value={4} max={4} onChange={onChange} />);
  expect(screen.getByRole('button', { name: 'Increase Party size' })).toBeDisabled();
});

test('SwitchRow toggles when its label is pressed', async () => {
  await renderScreen(() => <SwitchRow label="Paid" value={false} onChange={onChange} />);
  fireEvent.press(screen.getByText('Paid'));
  expect(onChange).toHaveBeenCalledWith(true);
});

test('TimeField returns a 24-hour value from a 12-hour selection', async () => {
  await renderScreen(() => <TimeField label="Start" value="09:00" onChange={onChange} />);
  await pressButton('Start, 9:00 AM');
  await pressByRole('radio', 'PM');
  await pressByRole('radio', 'Minute 30');
  await pressButton('Set 9:30 PM');
  expect(onChange).toHaveBeenCalledWith('21:30');
});

test('DateField returns a day of the next month', async () => {
  await renderScreen(() => <DateField label="Date" value="2027-01-31" onChange={onChange} />);
  await pressButton(/^Date/);
  await pressButton('Next month');
  await pressByRole('radio', 'Tuesday, February 16');
  expect(onChange).toHaveBeenCalledWith('2027-02-16');
});

test('DateField disables the days before minDate', async () => {
  await renderScreen(() => <DateField label="Date" value="2027-06-12" minDate="2027-06-10" />);
  await pressButton(/^Date/);
  expect(screen.getByRole('radio', { name: 'Wednesday, June 9' })).toBeDisabled();
});

test('DateRangeSheet returns the two pressed days', async () => {
  const range = { from: '2027-06-01', to: '2027-06-02' };
  await renderScreen(() => (
    <DateRangeSheet isOpen title="Dates" value={range} onClose={jest.fn()} onSelect={onChange} />
  ));
  await pressByRole('radio', 'Thursday, June 10');
  await pressByRole('radio', 'Saturday, June 12');
  await pressButton('Apply');
  expect(onChange).toHaveBeenCalledWith({ from: '2027-06-10', to: '2027-06-12' });
});
