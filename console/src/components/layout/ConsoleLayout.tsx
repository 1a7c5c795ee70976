import { LogOut } from 'lucide-react';
import { useEffect, useRef, type ReactElement } from 'react';
import { Outlet, useLocation } from 'react-router';
import { useSupportClient } from '../../services/useSupportClient';
import { Button } from '../ui/Button';
import { CaseSearchForm } from './CaseSearchForm';
import { Sidebar } from './Sidebar';

export function ConsoleLayout({ agentEmail }: { agentEmail: string }): ReactElement {
  const client = useSupportClient();
  const location = useLocation();
  const mainRef = useRef<HTMLElement>(null);

  // A client-side navigation keeps focus and scroll position, unlike a page load.
  useEffect(() => {
    mainRef.current?.focus({ preventScroll: true });
    window.scrollTo(0, 0);
  }, [location.key]);

  return (
    <>
      <Sidebar />
      <div className="lg:pl-60">
        <header className="flex items-center gap-4 border-b border-slate-200 bg-white px-5 py-3 lg:px-8">
          <CaseSearchForm />
          <p className="ml-auto truncate text-slate-600 max-sm:hidden">{agentEmail}</p>
          <Button label="Sign out" icon={LogOut} onClick={() => void client.signOut()} />
        </header>
        <main
          id="content"
          ref={mainRef}
          tabIndex={-1}
          className="mx-auto max-w-7xl space-y-6 p-5 outline-none lg:p-8"
        >
          <Outlet />
        </main>
      </div>
    </>
  );
}
