import { registerRootComponent } from 'expo';
import { use } from 'react';

import { App } from '../src/App';
import { DevControls } from './controls/DevControls';
import { createDevEnvironment } from './entry/createDevEnvironment';

const environmentPromise = createDevEnvironment();

function DevRoot() {
  const environment = use(environmentPromise);
  return (
    <>
      <App services={environment.services} />
      {!environment.isAutomated && <DevControls environment={environment} />}
    </>
  );
}

registerRootComponent(DevRoot);
