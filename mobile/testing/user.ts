import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Of several with the name it takes the last, which is the one in a dialog or sheet on top. */
export async function press(name: Name, role = 'button'): Promise<void> {
  const control = (await screen.findAllByRole(role, { name })).at(-1)!;
  await act(async () => void fireEvent.press(control));
}

export async function fill(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function sees(text: Name): Promise<void> {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
