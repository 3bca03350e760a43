import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, AppState} from 'react-native';

import App from '../../App';
import {createStore} from '../../data/store/createStore';
import {createFakeServices} from '../fakes/createFakeServices';
import {FakeDateTimeInput} from '../fakes/FakeDateTimeInput';

const TRANSITION_DURATION_MS = 600;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  // Reduced motion makes screens and dialogs appear without a transition.
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
});

export function advanceTime(milliseconds = TRANSITION_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the whole app on fake services, and resolves once it has launched. */
export async function renderApp(options) {
  const services = createFakeServices({
    DateTimeInput: FakeDateTimeInput,
    ...options,
  });
  const store = createStore(services);
  render(<App services={services} store={store} />);
  await advanceTime();
  return {...services, store};
}

export async function press(...testIds) {
  for (const testId of testIds) {
    fireEvent.press(screen.getByTestId(testId));
    await advanceTime();
  }
}

export function typeText(testId, text) {
  fireEvent.changeText(screen.getByTestId(testId), text);
}

function collectText(node) {
  return typeof node === 'string'
    ? node
    : node.children.map(collectText).join('');
}

/** Returns the text of a Text element. */
export function getText(testId) {
  return collectText(screen.getByTestId(testId));
}

/** Returns what a screen reader says for a control. */
export function getLabel(testId) {
  const {props} = screen.getByTestId(testId);
  return props.accessibilityLabel ?? props['aria-label'];
}

export function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

export async function returnToForeground() {
  const listeners = AppState.addEventListener.mock.calls.filter(
    ([type]) => type === 'change',
  );
  act(() => listeners.forEach(([, listener]) => listener('active')));
  await advanceTime();
}

export async function logReading(inputMode, text) {
  await press('home.logReading', `log.mode.${inputMode}`);
  typeText('log.inputValue', text);
  await press('log.save');
}
