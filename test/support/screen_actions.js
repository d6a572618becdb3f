import {act, fireEvent, screen} from '@testing-library/react-native';

export function pressElement(element) {
  // A handler can wait for a timer, so its promise is not awaited.
  return act(async () => {
    fireEvent.press(element);
  });
}

export function pressByRole(role, name) {
  return pressElement(screen.getByRole(role, {name}));
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export function pressByLabel(label) {
  return pressElement(screen.getByLabelText(label));
}

export function pressByText(text) {
  return pressElement(screen.getByText(text));
}

/** Needs Jest's fake timers. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
