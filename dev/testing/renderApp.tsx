import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App';
import { flushPromises } from './manualClock';
import type { TestDevice } from './testDevice';

/** Launches the whole app on `device`, and resolves once its first screen has loaded. */
export async function renderApp(device: TestDevice): Promise<void> {
  render(<App platform={device.platform} />);
  // A failing `toBeNull` would print the element's whole fiber tree at each attempt.
  await waitFor(() => expect(screen.queryByLabelText('Loading…')).not.toBeOnTheScreen());
  await act(flushPromises);
}

/** Presses a control as soon as it is shown and enabled, and lets the work that it starts end. */
export async function press(
  name: string | RegExp,
  role: 'button' | 'checkbox' | 'radio' | 'tab' = 'button',
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await act(flushPromises);
}

/** Sets the date or time field labelled `label` to a civil `value`. */
export async function pickDateTime(label: string, value: string): Promise<void> {
  await press(new RegExp(`^${label}, `));
  fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
  await press('Done');
}
