import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { LanguageSection, SmsInboxSection, TestLoginsSection } from './AccountSections';
import { PendingLocationsSection, SupportSection } from './BackofficeSections';
import { ClockSection, KaspiSection } from './SimulationSections';
import './panel.css';

/** Matches the breakpoint of the phone frame in preview.css. */
const wideLayoutQuery = window.matchMedia('(min-width: 860px)');
const queryClient = new QueryClient();

function subscribeToLayout(listener: () => void): () => void {
  wideLayoutQuery.addEventListener('change', listener);
  return () => wideLayoutQuery.removeEventListener('change', listener);
}

export default function DevPanel(): ReactElement {
  const isWide = useSyncExternalStore(subscribeToLayout, () => wideLayoutQuery.matches);
  const [isExpanded, setIsExpanded] = useState(false);

  if (!isWide && !isExpanded) {
    return (
      <button
        className="dev-panel-handle"
        aria-label="Open dev panel"
        onClick={() => setIsExpanded(true)}
      >
        DEV
      </button>
    );
  }
  return (
    <QueryClientProvider client={queryClient}>
      <div
        lang="en"
        className={isWide ? 'dev-panel dev-panel-docked' : 'dev-panel dev-panel-overlay'}
      >
        <header>
          <h1>Dev panel</h1>
          {!isWide && <button onClick={() => setIsExpanded(false)}>Close dev panel</button>}
        </header>
        <TestLoginsSection />
        <SmsInboxSection />
        <LanguageSection />
        <KaspiSection />
        <ClockSection />
        <PendingLocationsSection />
        <SupportSection />
      </div>
    </QueryClientProvider>
  );
}
