import type { ReactElement } from 'react';
import { HOUR_MS, MINUTE_MS } from '../../../shared/rules/time';
import { devApi, usePanelAction, usePolledQuery } from './devApi';

const KASPI_MODES = ['ok', 'timeout', 'down'];
const CLOCK_STEPS = { '+10 min': 10 * MINUTE_MS, '+1 h': HOUR_MS, '+3 h': 3 * HOUR_MS };
const CLOCK_FORMAT = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'Asia/Almaty',
});

export function KaspiSection(): ReactElement {
  const currentMode = usePolledQuery<{ mode: string }>('/dev/kaspi').data?.mode;
  const { mutate: runAction } = usePanelAction();
  return (
    <section>
      <h2>Kaspi mode</h2>
      {KASPI_MODES.map(mode => (
        <button
          key={mode}
          aria-pressed={mode === currentMode}
          onClick={() => runAction(() => devApi.post('/dev/kaspi', { mode }))}
        >
          {mode}
        </button>
      ))}
    </section>
  );
}

function setClock(timeMs: number): Promise<unknown> {
  return devApi.post('/dev/clock', { now: new Date(timeMs).toISOString() });
}

async function advanceClock(stepMs: number): Promise<unknown> {
  const { data } = await devApi.get<{ now: string }>('/dev/clock');
  return setClock(Date.parse(data.now) + stepMs);
}

export function ClockSection(): ReactElement {
  const now = usePolledQuery<{ now: string }>('/dev/clock').data?.now;
  const { mutate: runAction } = usePanelAction();
  return (
    <section>
      <h2>Clock in Almaty: {now && CLOCK_FORMAT.format(new Date(now))}</h2>
      {Object.entries(CLOCK_STEPS).map(([label, stepMs]) => (
        <button key={label} onClick={() => runAction(() => advanceClock(stepMs))}>
          {label}
        </button>
      ))}
      <button onClick={() => runAction(() => setClock(Date.now()))}>Real time</button>
    </section>
  );
}
