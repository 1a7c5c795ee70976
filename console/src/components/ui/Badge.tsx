import type { ReactElement } from 'react';
import { TONE_CLASSES, type Tone } from './tones';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  return (
    <span
      className={`inline-block rounded-lg border px-2.5 py-1 text-xs font-semibold whitespace-nowrap ${TONE_CLASSES[tone]}`}
    >
      {label}
    </span>
  );
}
