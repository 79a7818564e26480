import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { Scenario } from './types';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

/** A filter is `AREA`, or `AREA.PREFIX` for the scenarios whose names start with PREFIX. */
export async function loadScenarios(
  filters: string[],
): Promise<{ area: string; scenario: Scenario }[]> {
  const areas = (await readdir(SCENARIO_DIRECTORY)).map((name) => path.basename(name, '.ts'));
  const selected = [];
  for (const filter of filters.length > 0 ? filters : areas) {
    const [area = '', namePrefix = ''] = filter.split('.');
    if (!areas.includes(area)) throw new Error(`area "${area}" is not one of ${areas.join(', ')}`);
    const { scenarios }: { scenarios: Scenario[] } = await import(`./scenarios/${area}.ts`);
    const matches = scenarios.filter(({ name }) => name.startsWith(namePrefix));
    if (matches.length === 0) throw new Error(`filter "${filter}" matches no scenario`);
    selected.push(...matches.map((scenario) => ({ area, scenario })));
  }
  return selected;
}
