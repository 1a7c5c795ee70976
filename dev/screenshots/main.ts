// Usage: npm run screenshots -- [AREA[/SCENARIO]...] [--language en,yo] [--theme dark] [--width 320]
import { chromium, type Browser } from '@playwright/test';
import { CommandError } from '../commands/CommandError';
import type { ProcessGroup } from '../commands/ProcessGroup';
import { runCommand } from '../commands/runCommand';
import { startBackendServices } from '../commands/startBackendServices';
import { startPreview } from '../commands/startPreview';
import { PREVIEW_URL } from '../environment/addresses';
import { getChromiumOptions } from '../environment/getChromiumOptions';
import { loadScenarios, type AreaScenario } from './loadScenarios';
import { parseOptions, type ScreenshotOptions } from './parseOptions';
import { OUTPUT_DIRECTORY, runScenario, type ScenarioResult } from './runScenario';

/** Uses the services of a running `npm run dev`, and otherwise starts its own. */
async function ensureServices(processes: ProcessGroup): Promise<void> {
  const previewResponse = await fetch(`${PREVIEW_URL}/status`).catch(() => null);
  if (!previewResponse) {
    await Promise.all([startBackendServices(processes), startPreview(processes)]);
  }
}

/** Runs scenarios from queue, which the workers share, until it is empty. */
async function runWorker(
  browser: Browser,
  queue: AreaScenario[],
  options: ScreenshotOptions,
): Promise<ScenarioResult[]> {
  const results = [];
  for (let scenario = queue.shift(); scenario; scenario = queue.shift()) {
    const result = await runScenario(browser, scenario, options);
    const status = result.errors.length > 0 ? 'FAIL' : 'ok';
    console.log(`${status} ${scenario.area}/${scenario.name}: ${result.imageCount} images`);
    [...result.warnings, ...result.errors].forEach((message) => console.log(`  ${message}`));
    results.push(result);
  }
  return results;
}

await runCommand(async (processes) => {
  const options = parseOptions();
  const queue = await loadScenarios(options.scenarioFilters);
  await ensureServices(processes);

  // Chromium takes one screenshot at a time, so each worker has its own browser.
  const workers = Array.from({ length: Math.min(options.workerCount, queue.length) }, async () => {
    const browser = await chromium.launch(getChromiumOptions());
    const results = await runWorker(browser, queue, options);
    await browser.close();
    return results;
  });
  const results = (await Promise.all(workers)).flat();

  const imageCount = results.reduce((total, result) => total + result.imageCount, 0);
  console.log(`${imageCount} images in ${OUTPUT_DIRECTORY}`);
  const failureCount = results.filter(({ errors }) => errors.length > 0).length;
  if (failureCount > 0) {
    throw new CommandError(`${failureCount} of ${results.length} scenarios failed.`);
  }
});
