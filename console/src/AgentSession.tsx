import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Navigate, Route, Routes } from 'react-router';
import { ConsoleLayout } from './components/layout/ConsoleLayout';
import { CasePage } from './pages/CasePage';
import { QueuePage } from './pages/QueuePage';
import { SearchPage } from './pages/SearchPage';
import { createQueryClient } from './queries/createQueryClient';
import { QUEUE_VIEWS } from './queueViews';

interface AgentSessionProps {
  agentEmail: string;
  onAccessDenied: () => void;
}

/** Owns the query cache, so that no case data outlives the agent's sign-in. */
export function AgentSession({ agentEmail, onAccessDenied }: AgentSessionProps): ReactElement {
  const [queryClient] = useState(() => createQueryClient(onAccessDenied));

  return (
    <QueryClientProvider client={queryClient}>
      <Routes>
        <Route element={<ConsoleLayout agentEmail={agentEmail} />}>
          {QUEUE_VIEWS.map((view) => (
            <Route key={view.path} path={view.path} element={<QueuePage view={view} />} />
          ))}
          <Route path="/search" element={<SearchPage />} />
          <Route path="/cases/:caseId" element={<CasePage />} />
          <Route path="*" element={<Navigate to="/" replace />} />
        </Route>
      </Routes>
    </QueryClientProvider>
  );
}
