import type { IconName } from './Icon';

export const STATUS_ICONS = {
  success: 'checkmark-circle',
  pending: 'time',
  error: 'alert-circle',
  info: 'information-circle',
  neutral: 'information-circle',
} satisfies Record<string, IconName>;

export type StatusTone = keyof typeof STATUS_ICONS;
