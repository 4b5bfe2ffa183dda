import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits for the control, presses it, and lets the promises that it starts settle. */
export async function press(name: Name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Waits for the field, and replaces its text. */
export async function fillIn(label: Name, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
