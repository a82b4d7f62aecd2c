import { MAX_SAVED_ADDRESS_COUNT, type SavedAddress } from '@sameway/contracts';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ListRowsSkeleton } from '../../../components/ListRowsSkeleton';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { useSavedAddresses, type SavedAddressDraft } from '../api/savedAddressQueries';
import { SAVED_ADDRESS_ICONS } from '../components/addressIcons';
import { SavedAddressSheet } from '../components/SavedAddressSheet';
import { SHORTCUT_KINDS, SHORTCUT_NAMES } from '../core/addresses';
import { useSetShortcut } from '../hooks/useSetShortcut';
import { pickAddress } from '../state/addressPickers';

type SavedAddressListProps = { savedAddresses: SavedAddress[]; onEdit: (saved: SavedAddress) => void };

const SavedAddressList = ({ savedAddresses, onEdit }: SavedAddressListProps): ReactElement => {
  const setShortcut = useSetShortcut();
  const otherAddresses = savedAddresses.filter(({ kind }) => kind === 'other');

  const renderRow = (saved: SavedAddress): ReactElement => (
    <ListRow
      key={saved.id}
      leading={<IconCircle icon={SAVED_ADDRESS_ICONS[saved.kind]} tone="accent" />}
      title={saved.name}
      subtitle={saved.address.label}
      onPress={() => onEdit(saved)}
    />
  );

  return (
    <>
      <ListGroup footnote="Only you see these names. Drivers see the address.">
        {SHORTCUT_KINDS.map((kind) => {
          const saved = savedAddresses.find((candidate) => candidate.kind === kind);
          if (saved) return renderRow(saved);
          return (
            <ListRow
              key={kind}
              leading={<IconCircle icon={SAVED_ADDRESS_ICONS[kind]} />}
              title={`Add ${SHORTCUT_NAMES[kind]}`}
              subtitle="Get there in one tap"
              onPress={() => void setShortcut(kind)}
            />
          );
        })}
      </ListGroup>
      {otherAddresses.length > 0 ? (
        <ListGroup title="Other addresses">{otherAddresses.map(renderRow)}</ListGroup>
      ) : (
        <EmptyState
          icon={Star}
          title="Your other regulars"
          message="Save the gym, a friend’s flat or anywhere else you often go."
        />
      )}
    </>
  );
};

export const SavedAddressesScreen = (): ReactElement => {
  const { data: savedAddresses, error, isFetching, refetch } = useSavedAddresses();
  const [editor, setEditor] = useState<{ draft: SavedAddressDraft; openCount: number } | null>(null);
  const isFull = (savedAddresses?.length ?? 0) >= MAX_SAVED_ADDRESS_COUNT;

  const openEditor = (draft: SavedAddressDraft): void =>
    setEditor((previous) => ({ draft, openCount: (previous?.openCount ?? 0) + 1 }));

  const addAddress = async (): Promise<void> => {
    const address = await pickAddress({ title: 'Add an address' });
    if (address) openEditor({ kind: 'other', name: '', address });
  };

  const footer = (
    <>
      {isFull && (
        <Text variant="caption" tone="muted" className="text-center">
          You can save up to {MAX_SAVED_ADDRESS_COUNT} addresses. Remove one to add another.
        </Text>
      )}
      <Button label="Add an address" icon={Plus} isDisabled={isFull} onPress={() => void addAddress()} />
    </>
  );

  return (
    <Screen title="Saved addresses" footer={savedAddresses && footer}>
      {savedAddresses && <SavedAddressList savedAddresses={savedAddresses} onEdit={openEditor} />}
      {!savedAddresses && error && (
        <ErrorState message={getErrorMessage(error)} isRetrying={isFetching} onRetry={() => void refetch()} />
      )}
      {!savedAddresses && !error && <ListRowsSkeleton label="Loading saved addresses" rowCount={3} />}
      {editor && <SavedAddressSheet key={editor.openCount} draft={editor.draft} />}
    </Screen>
  );
};
