import type { AssistantItem } from '@aljihu/contracts';
import type { Tone } from '../../constants/theme';
import { TYPE_APPEARANCE } from '../activity/typeAppearance';
import type { IconName } from '../ui';

export function getItemAppearance(item: AssistantItem): { icon: IconName; tone: Tone } {
  if (item.kind === 'watch') {
    return { icon: 'alarm', tone: 'violet' };
  }
  if (item.kind === 'memory') {
    return item.payload.payee
      ? TYPE_APPEARANCE[item.payload.payee.type]
      : { icon: 'bookmark', tone: 'teal' };
  }
  return item.payload.action === 'freeze'
    ? { icon: 'snow', tone: 'info' }
    : TYPE_APPEARANCE[item.payload.payee.type];
}
