import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the element, presses it, and lets its asynchronous handler settle. */
export async function pressByRole(role, name) {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export function pressButton(name) {
  return pressByRole('button', name);
}
