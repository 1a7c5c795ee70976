import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import type { Scenario } from './Scenario';

export interface AreaScenario extends Scenario {
  /** The name of the scenario's file, and of its output directory. */
  area: string;
}

const SCENARIO_DIRECTORY = new URL('scenarios/', import.meta.url);

/** A filter is `AREA` or `AREA/SCENARIO`. With no filter, every scenario is loaded. */
export async function loadScenarios(filters: string[]): Promise<AreaScenario[]> {
  const fileNames = await readdir(SCENARIO_DIRECTORY);
  const selectors = filters.length > 0 ? filters : fileNames.map((name) => basename(name, '.ts'));
  const scenarioLists = selectors.map(async (selector) => {
    const [area = '', namePrefix = ''] = selector.split('/');
    const { scenarios } = (await import(new URL(`${area}.ts`, SCENARIO_DIRECTORY).href)) as {
      scenarios: Scenario[];
    };
    return scenarios
      .filter(({ name }) => name.startsWith(namePrefix))
      .map((scenario) => ({ ...scenario, area }));
  });
  return (await Promise.all(scenarioLists)).flat();
}
