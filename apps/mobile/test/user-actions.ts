import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import { getSignInCode } from '../../server/test/factories/members.ts';

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false, busy: false }));
}

/** Selects a chip or a segment. */
export async function chooseOption(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function openTab(name: string | RegExp) {
  await fireEvent.press(await screen.findByLabelText(name));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(label: string, value: boolean) {
  await fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

export async function waitUntilHidden(text: string | RegExp) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function requestSignInCode(email: string) {
  await pressButton('Sign in');
  await fillField('E-mail address', email);
  await pressButton('Send code');
  await screen.findByLabelText('Code');
}

export async function signIn(email: string) {
  await requestSignInCode(email);
  await fillField('Code', await getSignInCode(email));
  await pressButton('Sign in');
}

/** Presses Android's back button. */
export async function pressBackButton() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Moves the app to the background and back. React Native's Jest mock only records the listeners. */
export async function suspendAndResumeApp() {
  const { calls, results } = jest.mocked(AppState).addEventListener.mock;
  const listeners = calls
    .filter((_call, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([_eventName, listener]) => listener);
  await act(() => listeners.forEach((listener) => listener('background')));
  await act(() => listeners.forEach((listener) => listener('active')));
}
