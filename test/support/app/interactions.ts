import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { getButton, getTopScrollView, type Name } from './queries';

const FLUSH_ROUND_COUNT = 6;
const FLUSH_ROUND_MS = 60;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** React commits only when `act` exits, so a chain of request, render and effect takes rounds. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await advanceTime(FLUSH_ROUND_MS);
  }
}

/** For events from outside the app, such as a response or a notification tap. */
export async function runAndFlush(action: () => unknown) {
  await act(action);
  await flushUpdates();
}

export async function pressControl(role: string, name: Name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function pressButton(name: Name) {
  await pressControl('button', name);
}

export async function pickOption(rowName: Name, optionName: Name) {
  await pressButton(rowName);
  await pressControl('radio', optionName);
}

/** The second tap reaches the same element, even if a new screen or sheet has covered it. */
export async function doubleTapButton(name: Name) {
  const { onClick } = getButton(name).props;
  await runAndFlush(async () => {
    onClick({ nativeEvent: {} });
    await jest.advanceTimersByTimeAsync(0);
    onClick({ nativeEvent: {} });
  });
}

export async function enterText(label: Name, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function enterSearchQuery(query: string) {
  await fireEvent.changeText(screen.getByRole('searchbox'), query);
  await flushUpdates();
}

export async function pressReturnKey(label: Name) {
  // fireEvent would await the handler, whose request may stay pending.
  await runAndFlush(() => {
    screen.getByLabelText(label).props.onSubmitEditing();
  });
}

export async function pullToRefresh() {
  await userEvent.pullToRefresh(getTopScrollView());
  await flushUpdates();
}
