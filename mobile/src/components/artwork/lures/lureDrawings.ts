import type { ComponentType } from 'react';

import type { PaletteProps } from '../parts/dressings';
import { BladedJig, Buzzbait, Spinnerbait, UmbrellaRig, Underspin } from './bladedBaits';
import {
  DeepCrankbait,
  FlatSidedCrankbait,
  Jerkbait,
  LiplessCrankbait,
  MediumCrankbait,
  SquarebillCrankbait,
} from './crankbaits';
import { DropShot, NedRig, NekoRig, ShakyHead, Tube } from './finesseRigs';
import { FinesseJig, FlippingJig, FootballJig, HairJig, SwimJig } from './jigs';
import { BladeBait, FlutterSpoon, JiggingSpoon } from './metalBaits';
import { BigWorm, CarolinaRig, PunchRig, StickWorm, TexasRig } from './softPlastics';
import { GlideBait, JigheadMinnow, PaddleTailSwimbait, SoftJerkbait } from './swimbaits';
import { HollowFrog, Popper, PropTopwater, WalkingTopwater } from './topwaters';

export const LURE_VIEW_BOX = { width: 240, height: 120 };

/** Drawings by catalog lure ID. Each faces left within LURE_VIEW_BOX. */
export const LURE_DRAWINGS: Partial<Record<string, ComponentType<PaletteProps>>> = {
  big_worm: BigWorm,
  blade_bait: BladeBait,
  bladed_jig: BladedJig,
  buzzbait: Buzzbait,
  carolina_rig: CarolinaRig,
  deep_crankbait: DeepCrankbait,
  drop_shot: DropShot,
  finesse_jig: FinesseJig,
  flat_sided_crankbait: FlatSidedCrankbait,
  flipping_jig: FlippingJig,
  flutter_spoon: FlutterSpoon,
  football_jig: FootballJig,
  glide_bait: GlideBait,
  hair_jig: HairJig,
  hollow_frog: HollowFrog,
  jerkbait: Jerkbait,
  jigging_spoon: JiggingSpoon,
  jighead_minnow: JigheadMinnow,
  lipless_crankbait: LiplessCrankbait,
  medium_crankbait: MediumCrankbait,
  ned_rig: NedRig,
  neko_rig: NekoRig,
  paddle_tail_swimbait: PaddleTailSwimbait,
  popper: Popper,
  prop_topwater: PropTopwater,
  punch_rig: PunchRig,
  shaky_head: ShakyHead,
  soft_jerkbait: SoftJerkbait,
  spinnerbait: Spinnerbait,
  squarebill_crankbait: SquarebillCrankbait,
  stick_worm: StickWorm,
  swim_jig: SwimJig,
  texas_rig: TexasRig,
  tube: Tube,
  umbrella_rig: UmbrellaRig,
  underspin: Underspin,
  walking_topwater: WalkingTopwater,
};
