import { create } from 'zustand';

/** `platform` is Apple's or Google's map, which needs a connection. */
export type BaseMap = 'bundled' | 'platform';

interface BaseMapState {
  selectedBaseMap: BaseMap;
  selectBaseMap: (baseMap: BaseMap) => void;
}

/** Not persisted, so that every launch starts on the map that works without a signal. */
export const useBaseMapStore = create<BaseMapState>((set) => ({
  selectedBaseMap: 'bundled',
  selectBaseMap: (selectedBaseMap) => set({ selectedBaseMap }),
}));
