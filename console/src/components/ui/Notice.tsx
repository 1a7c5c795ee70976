import { CircleCheck, Info, TriangleAlert, type LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { TONE_CLASSES, type Tone } from './tones';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  success: CircleCheck,
  pending: TriangleAlert,
  error: TriangleAlert,
  info: Info,
  neutral: Info,
};

interface NoticeProps {
  tone: Tone;
  children: ReactNode;
}

export function Notice({ tone, children }: NoticeProps): ReactElement {
  const Icon = TONE_ICONS[tone];
  return (
    <div
      role={tone === 'error' ? 'alert' : 'status'}
      className={`flex gap-3 rounded-xl border p-3 ${TONE_CLASSES[tone]}`}
    >
      <Icon size={18} className="mt-px shrink-0" />
      <div className="min-w-0 wrap-break-word">{children}</div>
    </div>
  );
}
