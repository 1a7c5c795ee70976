import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { LANGUAGES } from '@aljihu/contracts';
import * as z from 'zod';
import { CommandError } from '../commands/CommandError';

const THEMES = ['light', 'dark'] as const;
const MAX_DEFAULT_WORKER_COUNT = 4;

const optionsSchema = z.object({
  language: z.array(z.enum(LANGUAGES)).default([...LANGUAGES]),
  theme: z.array(z.enum(THEMES)).default([...THEMES]),
  width: z.array(z.coerce.number().int().min(280).max(800)).default([320, 390]),
  workers: z.coerce
    .number()
    .int()
    .positive()
    .default(Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT)),
});

export interface ScreenshotOptions {
  scenarioFilters: string[];
  languages: z.infer<typeof optionsSchema>['language'];
  themes: z.infer<typeof optionsSchema>['theme'];
  widths: number[];
  workerCount: number;
}

export function parseOptions(): ScreenshotOptions {
  const stringOption = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      language: stringOption,
      theme: stringOption,
      width: stringOption,
      workers: stringOption,
    },
  });
  const { data, error } = optionsSchema.safeParse({
    language: values.language?.split(','),
    theme: values.theme?.split(','),
    width: values.width?.split(','),
    workers: values.workers,
  });
  if (error) {
    throw new CommandError(z.prettifyError(error));
  }
  return {
    scenarioFilters: positionals,
    languages: data.language,
    themes: data.theme,
    widths: data.width,
    workerCount: data.workers,
  };
}
