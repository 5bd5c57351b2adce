import type { CatchFilter } from '@/types/catchFilter';
import type { Insights } from '@/types/insights';

export interface SectionProps {
  insights: Insights;
  /** The filter that produced `insights`. */
  filter: CatchFilter;
}
