import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CatchFilter } from '@/types/catchFilter';

/** The locked feature that opened the Paywall. */
export type ProBenefit =
  'plans' | 'lakes' | 'customization' | 'progression' | 'insights' | 'actionCamera';

export type TabParamList = {
  /** `highlight` shows only the matching pins, for every tier, until the angler clears it. */
  Map: { highlight?: { title: string; filter: CatchFilter } } | undefined;
  Lakes: undefined;
  /** `date` is the selected day, and defaults to today on the lake. */
  Plan: { date: string } | undefined;
  Insights: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LakeForm: { lakeId: string } | undefined;
  CatchDetail: { catchId: string };
  CatchList: { title: string; filter: CatchFilter };
  Logbook: undefined;
  /** A trip is derived, so any of its catches identifies it. */
  Trip: { catchId: string };
  Import: undefined;
  PlanDetail: { planId: string };
  LureLibrary: undefined;
  LureDetail: { lureId: string };
  /** `nextRoute` is the screen that the angler asked for, which opens after an upgrade. */
  Paywall: { benefit?: ProBenefit; nextRoute?: 'LakeForm' } | undefined;
  Settings: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // React Navigation reads this interface to type useNavigation.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
