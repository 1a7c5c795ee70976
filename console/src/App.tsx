import { useEffect, useState, type ReactElement } from 'react';
import { AgentSession } from './AgentSession';
import { SignInPage } from './pages/SignInPage';
import { useSupportClient } from './services/useSupportClient';

export function App(): ReactElement | null {
  const client = useSupportClient();
  // Undefined until Firebase has restored the stored session.
  const [agentEmail, setAgentEmail] = useState<string | null>();
  const [wasAccessDenied, setWasAccessDenied] = useState(false);

  useEffect(() => client.subscribeToAgent(setAgentEmail), [client]);

  function handleAccessDenied(): void {
    setWasAccessDenied(true);
    void client.signOut();
  }

  if (agentEmail === undefined) {
    return null;
  }
  if (agentEmail === null) {
    return (
      <SignInPage wasAccessDenied={wasAccessDenied} onAttempt={() => setWasAccessDenied(false)} />
    );
  }
  return (
    <AgentSession key={agentEmail} agentEmail={agentEmail} onAccessDenied={handleAccessDenied} />
  );
}
