import { selectDefaultSource, type SourceOption } from '@aljihu/contracts';
import type { AssistantContext } from '../AssistantContext';
import { normalizeMessage } from '../parser/text/normalizeMessage';
import {
  findPhrases,
  getTextAt,
  hasSequence,
  listFollowingIndexes,
} from '../parser/text/phraseQueries';
import { findMentionedCards } from './findMentionedCards';

// Long enough for "with my GTB card ending 4081".
const SOURCE_TOKEN_COUNT = 6;

async function listStatedSources(
  context: AssistantContext,
  sources: SourceOption[],
  text: string,
): Promise<SourceOption[]> {
  const message = normalizeMessage(text);
  if (hasSequence(message, ['from'], ['rail', 'balance'], 3)) {
    return sources.filter(({ type }) => type === 'rail');
  }
  if (!hasSequence(message, ['from'], ['card'], 4)) {
    return [];
  }
  const sourceWords = findPhrases(message, 'from')
    .flatMap((phrase) => listFollowingIndexes(message, phrase, SOURCE_TOKEN_COUNT))
    .map((index) => getTextAt(message, index));
  const cardIds = findMentionedCards(await context.loadCards(), sourceWords.join(' ')).map(
    ({ id }) => id,
  );
  return sources.filter(
    (source) =>
      source.type === 'card' && (cardIds.length === 0 || cardIds.includes(source.card.id)),
  );
}

/**
 * Returns the source that text names, or else the default one. A named source that cannot pay is
 * kept, so that Review explains the refusal and no other source is charged in its place.
 */
export async function selectSource(
  context: AssistantContext,
  sources: SourceOption[],
  { text, amountKobo }: { text: string; amountKobo: number },
): Promise<SourceOption | null> {
  const statedSources = await listStatedSources(context, sources, text);
  return (
    selectDefaultSource(statedSources, amountKobo) ??
    statedSources[0] ??
    selectDefaultSource(sources, amountKobo)
  );
}
