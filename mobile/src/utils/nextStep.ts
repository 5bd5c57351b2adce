import type { Plan, ProgressionBlock, TechniqueCard } from '@/types/api';

import { toTimeMs } from './time';

export interface NextStep {
  card: TechniqueCard;
  target: string;
  /** Set when the step has not begun. */
  startTime?: string;
  /** The next change of lure. */
  change?: { card: TechniqueCard; startTime: string };
}

type BlockStatus = 'past' | 'current' | 'future';

export function getBlockStatus(block: ProgressionBlock, nowMs: number): BlockStatus {
  if (nowMs < toTimeMs(block.startTime)) {
    return 'future';
  }
  return nowMs < toTimeMs(block.endTime) ? 'current' : 'past';
}

function describeTarget(plan: Plan, title = ''): string {
  const target = plan.targetDetails.find((candidate) => candidate.title === title);
  return target ? `${title}, ${target.depth}` : title;
}

/** Without a progression, or after its end, the step is the primary card on the best target. */
export function getNextStep(plan: Plan, nowMs: number): NextStep | undefined {
  const { primary, pivot } = plan;
  if (!primary || !pivot) {
    return undefined;
  }
  const [block, ...laterBlocks] = plan.progression.filter(
    (candidate) => getBlockStatus(candidate, nowMs) !== 'past',
  );
  if (!block) {
    return { card: primary, target: describeTarget(plan, plan.targetDetails[0]?.title) };
  }
  const cards = { primary, pivot };
  const changeBlock = laterBlocks.find((later) => later.techniqueRef !== block.techniqueRef);
  return {
    card: cards[block.techniqueRef],
    target: describeTarget(plan, block.target),
    startTime: getBlockStatus(block, nowMs) === 'future' ? block.startTime : undefined,
    change: changeBlock && {
      card: cards[changeBlock.techniqueRef],
      startTime: changeBlock.startTime,
    },
  };
}
