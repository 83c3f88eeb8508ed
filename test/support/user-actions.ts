import { act, fireEvent, screen, within } from 'expo-router/testing-library';

/** Runs the timers that are due within `durationMs`, and their promises. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // The renders above may have scheduled a navigation.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Runs `action`, then lets the app finish what it started. */
export async function runAction(action: () => unknown): Promise<void> {
  await act(async () => void action());
  await advanceTime();
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

/** Picks a segment, swatch or map style. */
export async function selectOption(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

export async function toggleSwitch(name: string): Promise<void> {
  const control = screen.getByLabelText(name);
  fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on));
  await advanceTime();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Presses a button of the open dialog. */
export async function confirmDialog(name: string): Promise<void> {
  fireEvent.press(
    within(screen.getByTestId('dialog')).getByRole('button', { name })
  );
  await advanceTime();
}
