import { type ReactElement, useState } from 'react';
import type { Page } from '../../../shared/contract/common';
import type { LocationSummary } from '../../../shared/contract/locations';
import type { SupportThread } from '../../../shared/contract/support';
import { devApi, usePanelAction, usePolledQuery } from './devApi';

export function PendingLocationsSection(): ReactElement {
  const locations =
    usePolledQuery<Page<LocationSummary>>('/v1/backoffice/locations?status=pending').data?.items ??
    [];
  const { mutate: runAction } = usePanelAction();
  return (
    <section>
      <h2>Pending locations</h2>
      {locations.length === 0 && <small>No location awaits approval.</small>}
      {locations.map(({ id, name }) => (
        <div key={id} className="dev-panel-row">
          {name}
          <button
            onClick={() =>
              runAction(() => devApi.patch(`/v1/backoffice/locations/${id}`, { status: 'active' }))
            }
          >
            Approve
          </button>
        </div>
      ))}
    </section>
  );
}

function AgentReplyForm({ thread }: { thread: SupportThread }): ReactElement {
  const [text, setText] = useState('');
  const { mutate: runAction } = usePanelAction();
  const threadPath = `/v1/backoffice/threads/${thread.id}`;
  return (
    <form
      onSubmit={event => {
        event.preventDefault();
        runAction(() => devApi.post(`${threadPath}/messages`, { text }), {
          onSuccess: () => setText(''),
        });
      }}
    >
      <p>
        <small>{thread.lastMessage.from}:</small> {thread.lastMessage.text}
      </p>
      <div className="dev-panel-row">
        <input
          required
          aria-label="Agent reply"
          placeholder="Reply as an agent"
          value={text}
          onChange={event => setText(event.target.value)}
        />
        <button>Reply</button>
        <button
          type="button"
          onClick={() => runAction(() => devApi.patch(threadPath, { status: 'closed' }))}
        >
          Resolve
        </button>
      </div>
    </form>
  );
}

export function SupportSection(): ReactElement {
  const threads =
    usePolledQuery<Page<SupportThread>>('/v1/backoffice/threads?status=open').data?.items ?? [];
  return (
    <section>
      <h2>Open support threads</h2>
      {threads.length === 0 && <small>No thread is open.</small>}
      {threads.map(thread => (
        <AgentReplyForm key={thread.id} thread={thread} />
      ))}
    </section>
  );
}
