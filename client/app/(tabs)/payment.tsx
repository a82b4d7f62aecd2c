import type { ReactElement } from 'react';
import { Screen } from '../../src/components/Screen';

const Route = (): ReactElement => (
  <Screen header="tab" title="Payment">
    {null}
  </Screen>
);

export default Route;
