import { MAX_CASE_QUERY_LENGTH } from '@aljihu/contracts';
import { Search } from 'lucide-react';
import { useState, type ReactElement, type SyntheticEvent } from 'react';
import { useNavigate } from 'react-router';

export function CaseSearchForm(): ReactElement {
  const navigate = useNavigate();
  const [text, setText] = useState('');

  // The query travels in history state, because a URL would put a phone number in access logs.
  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    void navigate('/search', { state: text.trim() });
  }

  return (
    <form role="search" onSubmit={handleSubmit} className="relative max-w-md min-w-0 flex-1">
      <Search size={16} className="absolute top-3 left-3 text-slate-500" />
      <input
        type="search"
        aria-label="Search cases"
        placeholder="Case reference, receipt reference or phone number"
        maxLength={MAX_CASE_QUERY_LENGTH}
        value={text}
        onChange={(event) => setText(event.target.value)}
        className="h-10 w-full rounded-xl border border-slate-500 pr-3 pl-9 text-ellipsis placeholder:text-slate-500"
      />
    </form>
  );
}
