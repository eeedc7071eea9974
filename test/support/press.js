import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the element, presses it, and lets its asynchronous handler settle. */
export async function pressByRole(role, name) {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export function pressButton(name) {
  return pressByRole('button', name);
}

/** For a handler that stays pending until the test has answered the sheet that it opens. */
export async function pressButtonWithoutWaiting(name) {
  const element = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(element);
  });
}
