import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ScannedCode } from '../../src/services/device/camera';
import type { TestServices } from './createTestServices';

async function pressByRole(role: 'button' | 'radio', name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole('button', name);
}

export function chooseOption(name: string | RegExp): Promise<void> {
  return pressByRole('radio', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(label, text);
}

/** `actionName` is one of the row's accessibility actions, such as "delete". */
export async function runRowAction(rowName: string | RegExp, actionName: string): Promise<void> {
  const row = await screen.findByRole('button', { name: rowName });
  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));
}

/** Waits until the camera is active, then emits `code` in `frameCount` consecutive frames. */
export async function scanCode(
  { camera }: Pick<TestServices, 'camera'>,
  code: ScannedCode | string,
  frameCount = 1,
): Promise<void> {
  await waitFor(() => expect(camera.findProps()?.isActive).toBe(true));
  await act(async () => camera.emitCode(code, frameCount));
}
