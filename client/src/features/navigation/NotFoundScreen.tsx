import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { goBack } from './navigationActions';

export const NotFoundScreen = (): ReactElement => (
  <Screen header="none">
    <EmptyState
      icon={Signpost}
      title="We can’t find that page"
      message="The link may be mistyped or out of date."
      action={{ label: 'Back to Sameway', onPress: goBack }}
    />
  </Screen>
);
