import type { FakeDeviceServices } from '../../fakes/createFakeDeviceServices';
import { TextAction } from './TextAction';

interface DeviceControlsProps {
  isOffline: boolean;
  /** Returns `undefined` while the app is starting. */
  getServices: () => FakeDeviceServices | undefined;
  onOfflineChange: (isOffline: boolean) => void;
  onShareText: (text: string) => void;
}

export function DeviceControls({
  isOffline,
  getServices,
  onOfflineChange,
  onShareText,
}: DeviceControlsProps): React.JSX.Element {
  function setOffline(isNowOffline: boolean): void {
    onOfflineChange(isNowOffline);
    getServices()?.connectivity.setConnected(!isNowOffline);
  }

  function copyInAnotherApp(text: string): void {
    getServices()?.clipboard.writeText(text);
    getServices()?.lifecycle.emitForeground();
  }

  return (
    <section>
      <h2>Phone</h2>
      <div className="row">
        <label className="checkbox">
          <input type="checkbox" checked={isOffline} onChange={event => setOffline(event.target.checked)} />
          Offline
        </label>
        <button onClick={() => getServices()?.lifecycle.emitForeground()}>Return to the app</button>
      </div>
      <TextAction
        label="Clipboard text"
        actionLabel="Copy"
        initialText="https://example.com/articles/spring-sale"
        onSubmit={copyInAnotherApp}
      />
      <TextAction
        label="Deep link"
        actionLabel="Open"
        initialText="linkperch://stats"
        onSubmit={url => getServices()?.linking.emitUrl(url)}
      />
      <TextAction
        label="Shared text"
        actionLabel="Share"
        initialText="Spring sale https://example.com/articles/spring-sale"
        onSubmit={onShareText}
      />
    </section>
  );
}
