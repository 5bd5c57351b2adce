import { useLake } from '@/hooks/useLakes';
import type { Plan, SunTimes } from '@/types/api';
import { getLakeCenter } from '@/utils/geo';
import { getSunTimes } from '@/utils/sunTimes';
import { getDeviceTimeZone } from '@/utils/time';

interface PlanLake {
  name: string;
  timeZone: string;
  sunTimes?: SunTimes;
}

/** A plan outlives its lake, and is then shown in the device's time zone. */
export function usePlanLake(plan: Plan): PlanLake {
  const lake = useLake(plan.lakeId);
  if (!lake) {
    return { name: 'Deleted lake', timeZone: getDeviceTimeZone() };
  }
  const { name, timeZone } = lake;
  return { name, timeZone, sunTimes: getSunTimes(getLakeCenter(lake), plan.date, timeZone) };
}
