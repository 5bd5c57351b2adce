import type { ReactElement } from 'react';

import { useIsPro } from '@/hooks/useUser';

import { InsightsDashboard } from './InsightsDashboard';
import { InsightsTeaser } from './InsightsTeaser';

export function InsightsScreen(): ReactElement {
  return useIsPro() ? <InsightsDashboard /> : <InsightsTeaser />;
}
