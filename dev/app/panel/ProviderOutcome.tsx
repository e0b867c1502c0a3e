import axios from 'axios';
import { useEffect, useState } from 'react';
import { PROVIDER_OUTCOMES } from '../../providerOutcomes';
import { devConfig } from '../config';

const STORAGE_KEY = 'dev.providerOutcome';

export function ProviderOutcome() {
  const [selectedOutcome, setSelectedOutcome] = useState(() => sessionStorage.getItem(STORAGE_KEY));
  const [hasFailed, setHasFailed] = useState(false);

  // Also runs after a reload, because the server resets the outcome when it restarts.
  useEffect(() => {
    if (selectedOutcome === null) return;
    sessionStorage.setItem(STORAGE_KEY, selectedOutcome);
    axios.post(`${devConfig.apiUrl}/dev/providers`, { outcome: selectedOutcome }).then(
      () => setHasFailed(false),
      () => setHasFailed(true)
    );
  }, [selectedOutcome]);

  return (
    <section>
      <h2>Provider outcome</h2>
      <div className="segments" role="radiogroup" aria-label="Provider outcome">
        {PROVIDER_OUTCOMES.map((outcome) => (
          <label key={outcome}>
            <input
              type="radio"
              name="outcome"
              checked={outcome === (selectedOutcome ?? 'success')}
              onChange={() => setSelectedOutcome(outcome)}
            />
            {outcome}
          </label>
        ))}
      </div>
      {hasFailed && <small role="alert">Not applied: the dev server did not respond.</small>}
    </section>
  );
}
