import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const CONTROL = /^(button|tab|radio|checkbox|link)$/;

/** Presses the control with this name once it is there and enabled. A sheet's wins over its screen's. */
export async function tap(name) {
  const controls = await screen.findAllByRole(CONTROL, { name, disabled: false });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export function field(label) {
  return waitFor(() => {
    const input = screen
      .getAllByLabelText(label)
      .findLast((element) => element.type === 'TextInput');
    if (!input) throw new Error(`No field is labelled ${label}`);
    return input;
  });
}

export async function fill(label, text) {
  const input = await field(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function toggle(name, isOn) {
  const control = await screen.findByRole('switch', { name });
  await act(async () => fireEvent(control, 'valueChange', isOn));
}

/** Fails unless the text shows in time. */
export async function expectToSee(text) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
}

export function isShown(text) {
  return screen.queryAllByText(text).length > 0;
}

export function waitUntilGone(text) {
  return waitFor(() => expect(isShown(text)).toBe(false));
}

/** Retries an assertion until it holds. */
export const eventually = waitFor;
