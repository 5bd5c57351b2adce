import type { RetrieveDiagram } from '@/types/api';

export const DIAGRAM_WIDTH = 300;
export const DIAGRAM_HEIGHT = 104;
export const SURFACE_Y = 22;

const COLUMN_Y = { surface: SURFACE_Y, shallow: 44, middle: 62, bottom: 86 };
/** Where each of the three 60-unit cycles of a repeating motion starts. */
const CYCLE_START_XS = [60, 120, 180];
const LIFT_HEIGHT = 26;
/** The shallowest level from which a lift stays under the surface. */
const MIN_LIFT_BASE_Y = SURFACE_Y + LIFT_HEIGHT + 10;

interface Point {
  x: number;
  y: number;
}

/** The lure's route from left to right, toward the angler. */
interface RetrievePath {
  d: string;
  /** The lure's flight before it enters the water. */
  castD?: string;
  pauses: Point[];
  arrow: Point & { angle: number };
  /** The level to which cover rises. */
  coverTopY: number;
}

/** Returns the curve from (240, y) up toward the rod. */
function createExit(y: number): Pick<RetrievePath, 'd' | 'arrow'> {
  const rise = Math.min(24, (y - SURFACE_Y) / 2);
  const angle = (-Math.atan2(rise, 20) * 180) / Math.PI;
  return { d: `H240q20 0 40 ${-rise}`, arrow: { x: 280, y: y - rise, angle } };
}

/** `cycle` is relative path data that advances 60 units; `pause` is relative to its start. */
function repeatCycle(y: number, cycle: string, pause?: Point): RetrievePath {
  const exit = createExit(y);
  return {
    d: `M18 ${SURFACE_Y}Q28 ${y} 60 ${y}${cycle.repeat(CYCLE_START_XS.length)}${exit.d}`,
    pauses: pause ? CYCLE_START_XS.map((x) => ({ x: x + pause.x, y: y + pause.y })) : [],
    arrow: exit.arrow,
    coverTopY: y + 8,
  };
}

/** `d` ends at level `y`, left of x = 240. */
function createSinglePass(y: number, d: string, pauses: Point[]): RetrievePath {
  const exit = createExit(y);
  return { d: d + exit.d, pauses, arrow: exit.arrow, coverTopY: y + 8 };
}

function createVerticalPath(y: number): RetrievePath {
  const topY = y - LIFT_HEIGHT;
  return {
    d: `M118 ${SURFACE_Y - 12}V${y}L128 ${topY}L138 ${y}L148 ${topY}L158 ${y}L168 ${topY}L178 ${y}V${SURFACE_Y - 4}`,
    pauses: [118, 138, 158].map((x) => ({ x, y })),
    arrow: { x: 178, y: SURFACE_Y - 4, angle: -90 },
    coverTopY: y + 8,
  };
}

export function createRetrievePath({ motion, waterColumn }: RetrieveDiagram): RetrievePath {
  const y = COLUMN_Y[waterColumn];
  const liftBaseY = Math.max(y, MIN_LIFT_BASE_Y);
  switch (motion) {
    case 'steady':
      return repeatCycle(y, 'h60');
    case 'burn':
      return repeatCycle(y, 'h28m-5-5l5 5l-5 5m5-5h8m-5-5l5 5l-5 5m5-5h24');
    case 'stop_and_go':
      return repeatCycle(y, 'h60', { x: 36, y: 0 });
    case 'twitch_and_pause':
      return repeatCycle(y, 'h4l7-10l7 10l7-10l7 10h28', { x: 48, y: 0 });
    case 'walk':
      return repeatCycle(y, 'l7.5-6l15 12l15-12l15 12l7.5-6');
    case 'glide':
      return repeatCycle(y, 'c14 0 16 15 30 15s16-15 30-15');
    case 'rip_and_fall':
      return repeatCycle(liftBaseY, `h8l12 ${-LIFT_HEIGHT}q8 ${LIFT_HEIGHT} 40 ${LIFT_HEIGHT}`, {
        x: 20,
        y: -LIFT_HEIGHT,
      });
    case 'lift_and_fall':
      return repeatCycle(
        liftBaseY,
        `c16 0 18 ${-LIFT_HEIGHT} 32 ${-LIFT_HEIGHT}s12 ${LIFT_HEIGHT} 28 ${LIFT_HEIGHT}`,
        { x: 60, y: 0 },
      );
    case 'hop':
      return repeatCycle(y, 'h14q15-36 30 0h16', { x: 44, y: 0 });
    case 'drag':
      return repeatCycle(y, `${'q6-4 12 0'.repeat(3)}h24`, { x: 48, y: 0 });
    case 'shake':
      return repeatCycle(y, `h6l2-4${'l4 8l4-8'.repeat(3)}l2 4h26`, { x: 50, y: 0 });
    case 'dead_stick':
      return createSinglePass(
        y,
        `M84 ${SURFACE_Y}Q94 ${y} 128 ${y}`,
        [134, 150, 166].map((x) => ({ x, y })),
      );
    case 'deflect':
      return {
        ...createSinglePass(y, `M18 ${SURFACE_Y}Q40 ${y} 110 ${y}H132l18-16q16 16 48 16`, [
          { x: 150, y: y - 16 },
        ]),
        coverTopY: y - 9,
      };
    case 'pitch':
      return {
        ...createSinglePass(
          y,
          `M112 ${SURFACE_Y}V${y}q9-26 18 0q9-26 18 0`,
          [112, 148].map((x) => ({ x, y })),
        ),
        castD: `M282 12Q170 4 112 ${SURFACE_Y}`,
      };
    case 'skip':
      return {
        ...createSinglePass(y, `M52 ${SURFACE_Y}Q52 ${y} 78 ${y}`, [{ x: 78, y }]),
        castD: `M284 8Q250 10 226 ${SURFACE_Y}q-34-20-68 0q-24-13-48 0q-17-8-34 0q-12-5-24 0`,
      };
    case 'vertical':
      return createVerticalPath(liftBaseY);
    case 'pendulum':
      return createSinglePass(y, `M30 ${SURFACE_Y}Q80 ${y} 220 ${y}`, []);
  }
}
