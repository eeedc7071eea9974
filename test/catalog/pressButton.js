import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button, presses it, and lets its asynchronous handler settle. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
