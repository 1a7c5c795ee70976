import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';
import { App } from './App';
import { createSupportClient } from './services/createSupportClient';
import type { FirebaseServices } from './services/initializeFirebase';
import { SupportClientContext } from './services/useSupportClient';
import './styles.css';

export function renderConsole(services: FirebaseServices): void {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('the document has no element with id "root"');
  }
  createRoot(container).render(
    <StrictMode>
      <SupportClientContext value={createSupportClient(services)}>
        <BrowserRouter>
          <App />
        </BrowserRouter>
      </SupportClientContext>
    </StrictMode>,
  );
}
