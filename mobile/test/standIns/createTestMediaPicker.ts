import type { MediaPicker, PickResult } from '@/device/mediaPicker';

export interface TestMediaPicker extends MediaPicker {
  /** Results that the next picks return, in order. A pick with none queued is cancelled. */
  queuedResults: (PickResult | Promise<PickResult>)[];
}

export function createTestMediaPicker(): TestMediaPicker {
  const queuedResults: TestMediaPicker['queuedResults'] = [];
  const takeResult = async (): Promise<PickResult> =>
    queuedResults.shift() ?? { status: 'cancelled' };
  return {
    queuedResults,
    takePhoto: takeResult,
    pickPhoto: takeResult,
    pickActionCameraMedia: takeResult,
    getPendingResult: takeResult,
  };
}
