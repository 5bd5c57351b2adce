import type { IconName } from '@/components/Icon';
import { FREE_PLAN_COUNT } from '@/constants/limits';
import type { ProBenefit } from '@/navigation/routes';

export interface Benefit {
  id: ProBenefit;
  icon: IconName;
  title: string;
  description: string;
  /** The Paywall's title when this benefit opened it. */
  headline: string;
}

export const DEFAULT_HEADLINE = 'Every lake.\nAll day long.';

export const BENEFITS: Benefit[] = [
  {
    id: 'plans',
    icon: 'compass',
    title: 'Unlimited plans',
    description: `Free includes ${FREE_PLAN_COUNT} in total`,
    headline: 'A plan for\nevery trip.',
  },
  {
    id: 'lakes',
    icon: 'water',
    title: 'Unlimited lakes',
    description: 'Switch waters with one tap',
    headline: 'Every lake\nyou fish.',
  },
  {
    id: 'progression',
    icon: 'sunny',
    title: 'Day progression',
    description: 'What to throw, sunrise to sunset',
    headline: 'Sunrise\nto sunset.',
  },
  {
    id: 'insights',
    icon: 'stats-chart',
    title: 'Full insights',
    description: 'Filter by lake, season, lure and more',
    headline: 'Know what\nworks.',
  },
  {
    id: 'customization',
    icon: 'flag',
    title: 'Lake customization',
    description: 'Add your own spots, clarity and notes',
    headline: 'Make the\nlake yours.',
  },
  {
    id: 'actionCamera',
    icon: 'videocam',
    title: 'Action-camera clips',
    description: 'Keep the hookset with the catch',
    headline: 'Keep the\nhookset.',
  },
];
