import { createRoot } from 'react-dom/client';

import { launchApp } from './launchApp';
import { formatLaunchQuery, parseLaunchQuery } from './launchParameters';
import { Workbench } from './panel/Workbench';
import { preventRetargetedClicks } from './preventRetargetedClicks';

const WORKBENCH_MIN_WIDTH = 840;

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with the id "root"');

const root = createRoot(rootElement);
const parameters = parseLaunchQuery(location.search);

// The other parameters apply to one launch, so that a reload keeps the state.
const { serverUrl, language } = parameters;
history.replaceState(null, '', formatLaunchQuery({ serverUrl, language }));

preventRetargetedClicks();

if (innerWidth >= WORKBENCH_MIN_WIDTH) {
  root.render(<Workbench initialParameters={parameters} />);
} else {
  void launchApp(root, parameters);
}
