import { AppRegistry } from 'react-native';

import { App } from './App';
import { ShareApp } from './ShareApp';
import { APP_COMPONENT_NAME, SHARE_COMPONENT_NAME, WIDGET_TASK_NAME } from './src/constants/identifiers';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { createAppStore } from './src/store/createAppStore';
import { runWidgetTask } from './src/store/widgets/runWidgetTask';

// Both Android activities and the widget task run in one JavaScript runtime, so they share one store.
const services = createDeviceServices();
const store = createAppStore(services);

function AppRoot() {
  return <App services={services} store={store} />;
}

function ShareRoot({ sharedText }) {
  return <ShareApp services={services} store={store} sharedText={sharedText} />;
}

AppRegistry.registerComponent(APP_COMPONENT_NAME, () => AppRoot);
AppRegistry.registerComponent(SHARE_COMPONENT_NAME, () => ShareRoot);
AppRegistry.registerHeadlessTask(WIDGET_TASK_NAME, () => () => runWidgetTask(store));
