import type { ReactElement } from 'react';
import { formatDateTime } from '../../text/formatTime';
import { QuotedText } from './QuotedText';

interface TimelineEntry {
  title: string;
  createdAt: number;
  author?: string;
  text?: string | null;
}

export function Timeline({ entries }: { entries: TimelineEntry[] }): ReactElement {
  return (
    <ol>
      {entries.map(({ title, createdAt, author, text }, index) => (
        <li key={index} className="group relative space-y-1 pb-4 pl-6 last:pb-0">
          <span className="absolute top-2 left-1 h-full w-0.5 bg-slate-200 group-last:hidden" />
          <span className="absolute top-1.5 left-0 size-2.5 rounded-full bg-slate-400 group-last:bg-navy" />
          <div className="flex flex-wrap items-baseline justify-between gap-x-4">
            <span className="font-semibold wrap-anywhere">{title}</span>
            <span className="text-xs text-slate-600">{formatDateTime(createdAt)}</span>
          </div>
          {author && <p className="text-xs text-slate-600 wrap-anywhere">{author}</p>}
          {text && <QuotedText text={text} />}
        </li>
      ))}
    </ol>
  );
}
