import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

const announceMessage = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

beforeEach(() => announceMessage.mockClear());

test('announces each new message once', async () => {
  const { rerender } = await renderHook(useVoiceOverAnnouncement, { initialProps: 'Too heavy' });

  await rerender('Too heavy');
  await rerender('Too long');

  expect(announceMessage.mock.calls.map(([message]) => message)).toEqual(['Too heavy', 'Too long']);
});

test('announces nothing without a message', async () => {
  await renderHook(() => useVoiceOverAnnouncement(undefined));

  expect(announceMessage).not.toHaveBeenCalled();
});

test('leaves the announcement to the live region on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await renderHook(() => useVoiceOverAnnouncement('Too heavy'));

  platform.restore();
  expect(announceMessage).not.toHaveBeenCalled();
});
