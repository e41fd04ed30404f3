import { addHours } from 'date-fns';

import type { WarningLevel } from '../../src/api/schema';
import { getLevelRank } from '../../src/services/rules/warnings';
import type { TestServer } from './server';

/** The hour after the issue time at which a level starts. It lasts until the next one. */
type LevelChange = [startHour: number, level: WarningLevel];

const END_HOUR = 42;
const RAIN_PHENOMENON_ID = '2';
const GREEN_PHENOMENON_IDS = ['1', '3', '4', '5', '6'];

function buildPhenomenon(id: string, issuedAt: Date, levelChanges: LevelChange[]) {
  const items = levelChanges.map(([startHour, level], index) => ({
    begin_time: addHours(issuedAt, startHour),
    end_time: addHours(issuedAt, levelChanges[index + 1]?.[0] ?? END_HOUR),
    color_id: getLevelRank(level),
  }));
  return {
    phenomenon_id: id,
    phenomenon_max_color_id: Math.max(...items.map(item => item.color_id)),
    timelaps_items: items,
  };
}

/** A vigilance map for département 13, in which every hazard but rain is green. */
export function createVigilanceMap(rainLevelChanges: LevelChange[], issuedAt = new Date()) {
  const phenomena = [
    buildPhenomenon(RAIN_PHENOMENON_ID, issuedAt, rainLevelChanges),
    ...GREEN_PHENOMENON_IDS.map(id => buildPhenomenon(id, issuedAt, [[0, 'green']])),
  ];
  const period = {
    begin_validity_time: issuedAt,
    end_validity_time: addHours(issuedAt, END_HOUR),
    timelaps: { domain_ids: [{ domain_id: '13', phenomenon_items: phenomena }] },
  };
  const product = { type_cdp: 'cdp_carte_externe', update_time: issuedAt, periods: [period] };
  return {
    name: 'carte.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify({ product })),
  };
}

export async function importVigilanceMap(
  server: TestServer,
  rainLevelChanges: LevelChange[],
  issuedAt?: Date,
) {
  const { buffer } = createVigilanceMap(rainLevelChanges, issuedAt);
  await server.runCommand(['import-warnings', '-'], buffer.toString());
}
