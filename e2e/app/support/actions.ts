import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

/** Waits until the control is there and enabled, and presses it. */
export async function tap(name, role = 'button') {
  await fireEvent.press(
    await screen.findByRole(role, { name, disabled: false, busy: false }),
  );
}

export async function fillIn(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pickDate(date) {
  await fireEvent(await screen.findByTestId('date-picker'), 'confirm', date);
}

/** Picks from a dropdown, which opens only once it has been measured. */
export async function choose(label, option) {
  View.prototype.measureInWindow.mockImplementation(answer =>
    answer(16, 200, 300, 52),
  );
  await fireEvent.press(await screen.findByLabelText(label));
  await fireEvent.press(await screen.findByTestId(option));
}

/** Draws one stroke on the signature pad. */
export async function drawStroke() {
  await screen.findByLabelText('Drawing area');
  await act(() =>
    fireGestureHandler(getByGestureTestId('pen'), [
      { state: State.BEGAN, x: 40, y: 120 },
      { state: State.ACTIVE, x: 90, y: 40 },
      { x: 140, y: 130 },
      { x: 280, y: 60 },
      { state: State.END, x: 280, y: 60 },
    ]),
  );
}

export async function signInAs({ email, password }) {
  await fillIn('Email', email);
  await fillIn('Password', password);
  await tap('Sign in');
}
