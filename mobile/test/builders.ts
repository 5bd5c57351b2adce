import { randomUUID } from 'node:crypto';

import type { Plan, TechniqueCard, User, WeatherSnapshot } from '@/types/api';
import type { Coordinates } from '@/types/geo';
import type { CatchInput, LakeInput, LakeRecord } from '@/types/records';

import { buildCatalog, buildLure } from './catalogBuilders';
import { TEST_TIME } from './standIns/createTestSystem';

export { buildCatalog, buildLure };

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'angler@example.com',
    createdAt: '2026-01-01T00:00:00.000Z',
    planCreditsUsed: 0,
    isPro: false,
    units: 'imperial',
    ...overrides,
  };
}

export function buildLakeInput(overrides: Partial<LakeInput> = {}): LakeInput {
  return {
    id: randomUUID(),
    name: 'Lake Guntersville',
    centerLat: 34.42,
    centerLng: -86.26,
    region: 'southeast',
    timeZone: 'America/Chicago',
    ...overrides,
  };
}

export function buildLakeRecord(overrides: Partial<LakeRecord> = {}): LakeRecord {
  return {
    ...buildLakeInput(),
    createdAt: TEST_TIME,
    updatedAt: TEST_TIME,
    isActive: true,
    syncState: 'synced',
    ...overrides,
  };
}

export function buildCatchInput(overrides: Partial<CatchInput> = {}): CatchInput & Coordinates {
  return {
    id: randomUUID(),
    lat: 34.4231,
    lng: -86.2654,
    positionSource: 'gps',
    caughtAt: TEST_TIME,
    timeZone: 'America/Chicago',
    species: 'largemouth',
    lureId: 'spinnerbait',
    color: 'White',
    technique: 'Slow rolling',
    season: 'spawn',
    ...overrides,
  };
}

export function buildWeather(overrides: Partial<WeatherSnapshot> = {}): WeatherSnapshot {
  return {
    time: TEST_TIME,
    airTempC: 17,
    windSpeedMs: 4,
    windDirDeg: 225,
    pressureHpa: 1012,
    pressureTrend: 'falling',
    precipMm: 0,
    cloudCode: 8,
    weatherCode: 3,
    estimatedWaterTempC: 15,
    fetchedAt: TEST_TIME,
    attribution: { text: 'Sample weather' },
    ...overrides,
  };
}

function buildTechniqueCard(overrides: Partial<TechniqueCard> = {}): TechniqueCard {
  return {
    technique: 'Slow rolling',
    lureId: 'spinnerbait',
    retrieveId: 'spinnerbait_steady',
    size: '1/2 oz',
    color: 'White',
    gear: buildLure().gear,
    why: 'Wind and clouds have bass chasing.',
    isConfidenceBait: false,
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    lakeId: randomUUID(),
    createdAt: TEST_TIME,
    date: '2026-04-10',
    season: 'spawn',
    phase: 'mid',
    useConfidence: false,
    status: 'ready',
    weather: buildWeather(),
    conditions: {
      waterTempC: 15,
      isWaterTempEstimated: true,
      clarity: 'stained',
      summary: 'Bass are shallow and active.',
    },
    primary: buildTechniqueCard(),
    pivot: buildTechniqueCard({
      technique: 'Flipping',
      lureId: 'flipping_jig',
      retrieveId: 'flipping_jig_steady',
      why: 'Bass that stop chasing hold tight to wood.',
    }),
    switchAdvice: 'Switch after 45 minutes without a bite.',
    targets: ['Outside grass edges in 4–6 ft on wind-blown banks.'],
    targetDetails: [
      {
        title: 'Outside grass edges',
        depth: '4–6 ft',
        detail: 'Wind-blown banks',
        structureTag: 'grass',
      },
    ],
    progression: [],
    adjustments: [],
    notices: [],
    ...overrides,
  };
}
