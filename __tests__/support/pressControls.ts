import { act, fireEvent, screen } from '@testing-library/react-native';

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
