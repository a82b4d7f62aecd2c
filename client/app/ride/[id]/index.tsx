import type { ReactElement } from 'react';
import { Screen } from '../../../src/components/Screen';

const Route = (): ReactElement => (
  <Screen header="back" title="Your ride">
    {null}
  </Screen>
);

export default Route;
