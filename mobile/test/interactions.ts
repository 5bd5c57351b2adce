import { fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
