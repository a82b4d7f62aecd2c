import type { TrustedContact } from '@sameway/contracts';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar';
import { showDialog } from '../../../components/dialogStore';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { showFailureToast } from '../../../components/showFailureToast';
import { formatPhone } from '../../../format/phone';
import { useRemoveTrustedContact } from '../api/trustedContactQueries';

type TrustedContactRowProps = { contact: TrustedContact; onEdit: () => void };

export const TrustedContactRow = ({ contact, onEdit }: TrustedContactRowProps): ReactElement => {
  const removal = useRemoveTrustedContact();

  const confirmRemoval = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: 'Remove this contact?',
      message: `${contact.name} will no longer be listed when you share a trip.`,
      confirmLabel: 'Remove contact',
      isDestructive: true,
      icon: Trash2,
    });
    if (!isConfirmed) return;
    removal.mutate(contact.id, { onError: (error) => showFailureToast('The contact wasn’t removed', error) });
  };

  return (
    <ListRow
      title={contact.name}
      subtitle={formatPhone(contact.phone)}
      leading={<Avatar name={contact.name} size={44} />}
      isLoading={removal.isPending}
      onPress={onEdit}
      trailing={
        <IconButton
          icon={Trash2}
          label={`Remove ${contact.name}`}
          color="muted"
          isDisabled={removal.isPending}
          onPress={() => void confirmRemoval()}
        />
      }
    />
  );
};
