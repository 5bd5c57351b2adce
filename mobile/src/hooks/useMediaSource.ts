import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { MediaSource } from '@/device/network';
import { getMediaSource } from '@/stores/mediaActions';
import type { MediaRecord } from '@/types/records';

import { useAccount } from './useAccount';

/** Returns a source for expo-image or expo-video: the local file, else the server's copy. */
export function useMediaSource(
  media: Pick<MediaRecord, 'relativePath' | 'key'> | undefined,
): MediaSource | undefined {
  const account = useAccount();
  const token = useStore(account.api.credentials, (credentials) => credentials.token);
  const { relativePath, key } = media ?? {};
  const { data } = useQuery({
    queryKey: ['mediaSource', relativePath, key, token],
    queryFn: async () => (await getMediaSource(account, { relativePath, key })) ?? null,
    // A finished upload sets `key`, which must not blank the view of the same local file.
    placeholderData: (previousSource, previousQuery) =>
      relativePath && previousQuery?.queryKey[1] === relativePath ? previousSource : undefined,
    enabled: media !== undefined,
  });
  return data ?? undefined;
}
