import type { ReactNode } from 'react';
import { SCENARIOS } from './scenario';

/** The iframe gives the app a window of a phone's size, which it measures itself against. */
export function PhoneFrame({
  scenarioName,
  onReset,
}: {
  scenarioName: string;
  onReset: () => void;
}): ReactNode {
  return (
    <main className="phone-layout">
      <iframe title="Heartwood" src={location.href} allow="autoplay" />
      <form>
        <h1>Heartwood</h1>
        <label>
          Scenario
          <select
            name="scenario"
            defaultValue={scenarioName}
            onChange={event => event.currentTarget.form?.submit()}
          >
            {Object.entries(SCENARIOS).map(([name, { description }]) => (
              <option key={name} value={name}>
                {name}: {description}
              </option>
            ))}
          </select>
        </label>
        <button type="button" onClick={onReset}>
          Start this scenario again
        </button>
      </form>
    </main>
  );
}
