import { isDeepStrictEqual } from 'node:util';
import indexConfig from '../../firestore.indexes.json' with { type: 'json' };
import { FIRESTORE_EMULATOR_URL } from '../environment/addresses';

interface IndexReport {
  index: { name: string; queryScope: string; fields: { fieldPath: string }[] };
}

function convertToDeclaration({ index: { name, queryScope, fields } }: IndexReport): object {
  return {
    collectionGroup: name.split('/').at(-3),
    queryScope,
    fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  };
}

/**
 * The emulator serves a query with no index, which Firestore refuses. This returns each composite
 * index that the queries of projectId needed and firestore.indexes.json lacks, in that file's format.
 */
export async function listMissingIndexes(projectId: string): Promise<object[]> {
  const query = `database=projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `${FIRESTORE_EMULATOR_URL}/emulator/v1/projects/${projectId}:indexUsage?${query}`,
  );
  if (!response.ok) {
    throw new Error(`indexUsage of projectId ${projectId} returned HTTP ${response.status}`);
  }
  const { reports = [] } = (await response.json()) as { reports?: IndexReport[] };
  return reports
    .map(convertToDeclaration)
    .filter((index) => !indexConfig.indexes.some((declared) => isDeepStrictEqual(declared, index)));
}
