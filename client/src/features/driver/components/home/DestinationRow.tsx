import type { DestinationFilter } from '@sameway/contracts';
import Route from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from '../../../../components/IconButton';
import { IconCircle } from '../../../../components/IconCircle';
import { ListRow } from '../../../../components/ListRow';
import { pickAddress } from '../../../addresses/state/addressPickers';

type DestinationRowProps = {
  destination: DestinationFilter | null;
  isSaving: boolean;
  onChange: (destination: DestinationFilter | null) => void;
};

export const DestinationRow = ({ destination, isSaving, onChange }: DestinationRowProps): ReactElement => {
  const chooseDestination = async (): Promise<void> => {
    const address = await pickAddress({ title: 'Where are you heading?' });
    if (address) onChange(address);
  };

  return (
    <ListRow
      title="Heading my way"
      subtitle={
        destination ? `Only rides toward ${destination.label ?? 'your destination'}` : 'Choose a destination'
      }
      leading={<IconCircle icon={Route} tone={destination ? 'accent' : 'neutral'} />}
      isLoading={isSaving}
      onPress={() => void chooseDestination()}
      trailing={
        destination && (
          <IconButton
            icon={X}
            label="Remove destination"
            color="muted"
            isDisabled={isSaving}
            onPress={() => onChange(null)}
          />
        )
      }
    />
  );
};
