import type { ReactElement } from 'react';

/** Text that a person typed, with its line breaks. */
export function QuotedText({ text }: { text: string }): ReactElement {
  return <p className="rounded-xl bg-slate-100 p-3 whitespace-pre-wrap wrap-anywhere">{text}</p>;
}
