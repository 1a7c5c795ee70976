import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { Language } from '@aljihu/contracts';
import { ROOT_DIRECTORY } from '../environment/directories';

interface TranslationTree {
  [name: string]: string | TranslationTree;
}

function listEntries(node: string | TranslationTree, key: string): [string, string][] {
  if (typeof node === 'string') {
    return [[key, node]];
  }
  return Object.entries(node).flatMap(([name, child]) => listEntries(child, `${key}.${name}`));
}

/** Returns every text in the workspace's locale files by its key, such as `cards.fee.title`. */
export function readTranslations(
  workspace: 'mobile' | 'functions',
  language: Language,
): Record<string, string> {
  const directory = join(ROOT_DIRECTORY, workspace, 'src/i18n/locales', language);
  const entries = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .flatMap((fileName) => {
      const tree = JSON.parse(readFileSync(join(directory, fileName), 'utf8')) as TranslationTree;
      return listEntries(tree, basename(fileName, '.json'));
    });
  return Object.fromEntries(entries);
}
