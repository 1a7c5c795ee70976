import type { SupportCase } from '@aljihu/contracts';
import type { ReactElement } from 'react';
import { CASE_STATUS_BADGES } from '../../text/caseLabels';
import { Panel } from '../ui/Panel';
import { Timeline } from '../ui/Timeline';
import { StatusForm } from './StatusForm';

export function HistoryPanel({ supportCase }: { supportCase: SupportCase }): ReactElement {
  const openedBy =
    supportCase.category === 'payments' ? 'Opened automatically' : 'Opened in the app';
  const entries = supportCase.history.map(({ status, message, agent, createdAt }) => ({
    title: CASE_STATUS_BADGES[status].label,
    author: agent?.email ?? openedBy,
    text: message,
    createdAt,
  }));

  return (
    <Panel title="History">
      <Timeline entries={entries} />
      {!supportCase.isResolved && (
        <div className="border-t border-slate-100 pt-4">
          <StatusForm supportCase={supportCase} />
        </div>
      )}
    </Panel>
  );
}
