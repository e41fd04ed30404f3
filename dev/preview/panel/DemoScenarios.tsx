import { useState, type ReactElement } from 'react';
import { DEMO_SCENARIOS, type DemoScenario } from '../../demo/scenarios';
import { getApiUrl } from '../apiUrl';

export function DemoScenarios(): ReactElement {
  const [statusText, setStatusText] = useState('Each one calls the staff API.');

  async function runScenario({ label, run }: DemoScenario): Promise<void> {
    setStatusText('Running…');
    try {
      await run(getApiUrl());
      setStatusText(`Done: ${label}`);
    } catch (error) {
      setStatusText(String(error));
    }
  }

  return (
    <section>
      <h2>Demo scenarios</h2>
      {DEMO_SCENARIOS.map(scenario => (
        <button key={scenario.label} onClick={() => void runScenario(scenario)}>
          {scenario.label}
        </button>
      ))}
      <p role="status">{statusText}</p>
    </section>
  );
}
