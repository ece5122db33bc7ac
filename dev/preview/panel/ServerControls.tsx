import axios from 'axios';
import { useEffect, useState } from 'react';

import { CONTROL_FAILURES, TEST_API_KEY } from '../../server/constants';

const DELAYS_MS = [0, 500, 2_000, 5_000, 20_000];
const DATA_SETS = ['sample', 'stress', 'empty'];

interface ServerControlsProps {
  serverUrl: string;
  /** While the phone is offline, the server resets every connection. */
  isOffline: boolean;
}

export function ServerControls({ serverUrl, isOffline }: ServerControlsProps): React.JSX.Element {
  const [selectedFailure, setSelectedFailure] = useState('none');
  const [delayMs, setDelayMs] = useState(0);
  const [resetCount, setResetCount] = useState(0);
  const [isUnreachable, setIsUnreachable] = useState(false);
  const failure = isOffline ? 'connectionReset' : selectedFailure;

  // A reset clears the failure and the delay on the server, so they are sent again after each one.
  useEffect(() => {
    axios.put(`${serverUrl}/control/state`, { failure, delayMs }).then(
      () => setIsUnreachable(false),
      () => setIsUnreachable(true),
    );
  }, [serverUrl, failure, delayMs, resetCount]);

  function resetData(data: string): void {
    axios.post(`${serverUrl}/control/reset`, { data }).then(
      () => setResetCount(count => count + 1),
      () => setIsUnreachable(true),
    );
  }

  return (
    <section>
      <h2>Fake Shlink server</h2>
      {isUnreachable && <p role="alert">The server does not respond. Start it with npm run dev.</p>}
      <label>
        Address
        <input type="text" readOnly value={serverUrl} />
      </label>
      <label>
        API key
        <input type="text" readOnly value={TEST_API_KEY} />
      </label>
      <div className="row">
        <label>
          Failure mode
          <select
            value={failure}
            disabled={isOffline}
            onChange={event => setSelectedFailure(event.target.value)}
          >
            {CONTROL_FAILURES.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
        <label>
          Delay
          <select value={delayMs} onChange={event => setDelayMs(Number(event.target.value))}>
            {DELAYS_MS.map(option => (
              <option key={option} value={option}>
                {option / 1000} s
              </option>
            ))}
          </select>
        </label>
      </div>
      <div className="row">
        <span>Reset data</span>
        {DATA_SETS.map(data => (
          <button key={data} onClick={() => resetData(data)}>
            {data}
          </button>
        ))}
      </div>
    </section>
  );
}
