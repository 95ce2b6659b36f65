import {act, fireEvent, screen} from '@testing-library/react-native';

type Name = string | RegExp;

/** Runs pending timers, promises and renders. */
export async function advanceTime(durationMs = 200) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Effects that ran at the end of the first step start requests and timers of their own.
  await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function press(role: string, name: Name) {
  await fireEvent.press(await screen.findByRole(role, {name}));
  await advanceTime();
}

export function pressButton(name: Name) {
  return press('button', name);
}

export async function typeText(label: Name, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function submitField(label: Name) {
  await fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceTime();
}

export async function openMenuItem(name: string) {
  await pressButton('Open menu');
  // The drawer exposes itself through animated props, which never update under Jest.
  await fireEvent.press(
    screen.getByRole('menuitem', {name, includeHiddenElements: true}),
  );
  await advanceTime();
}

export function getButton(name: Name) {
  return screen.getByRole('button', {name});
}
