import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import { QUEUE_VIEWS } from '../../queueViews';
import { Wordmark } from './Wordmark';

export function Sidebar(): ReactElement {
  return (
    <aside className="space-y-4 bg-navy p-4 lg:fixed lg:inset-y-0 lg:w-60">
      <a
        href="#content"
        className="fixed top-3 left-3 z-10 rounded-xl bg-white px-4 py-3 font-semibold not-focus:sr-only"
      >
        Skip to content
      </a>
      <Wordmark />
      <nav
        aria-label="Queues"
        className="flex flex-wrap gap-1 border-t border-white/10 pt-4 lg:flex-col"
      >
        {QUEUE_VIEWS.map(({ path, title, icon: Icon }) => (
          <NavLink
            key={path}
            to={path}
            className="group flex min-h-11 items-center gap-3 rounded-xl px-3 font-medium text-slate-300 hover:bg-white/5 aria-[current=page]:bg-white/10 aria-[current=page]:text-white"
          >
            <Icon size={18} className="group-aria-[current=page]:text-green-400" />
            {title}
          </NavLink>
        ))}
      </nav>
    </aside>
  );
}
