import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits for the button to be on the screen and enabled, then presses it. */
export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Types each value into the field whose label is its key. */
export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
  }
}

/** Answers the open stand-in picker with `yyyy-MM-dd` or `HH:mm`. */
export async function pickDateTime(value) {
  await fillFields({ 'Picker value': value });
  await pressButton('Confirm picker');
}

export async function signIn({ email, password }) {
  await pressButton('Sign in');
  await fillFields({ 'Work e-mail': email, Password: password });
  await pressButton('Sign in');
}

/** Shows `codeText` to the camera as soon as the Scan screen has started it. */
export async function feedCode({ camera }, codeText) {
  await waitFor(() => expect(camera.isScanning()).toBe(true));
  await act(async () => camera.feedCode(codeText));
}

/** From Home, opens Scan and scans `codeText`. */
export async function scanCode(phone, codeText) {
  await pressButton('Scan');
  await feedCode(phone, codeText);
}

/** Finds the tab by its label, because its role differs between the platforms. */
export async function openTab(title) {
  fireEvent.press(await screen.findByLabelText(title));
}
