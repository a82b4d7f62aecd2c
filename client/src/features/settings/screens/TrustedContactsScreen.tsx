import { MAX_TRUSTED_CONTACT_COUNT, type TrustedContact } from '@sameway/contracts';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ListGroup } from '../../../components/ListGroup';
import { ListRowsSkeleton } from '../../../components/ListRowsSkeleton';
import { Screen } from '../../../components/Screen';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { useTrustedContacts } from '../api/trustedContactQueries';
import { ContactsArtwork } from '../components/ContactsArtwork';
import { TrustedContactRow } from '../components/TrustedContactRow';
import { TrustedContactSheet } from '../components/TrustedContactSheet';

const INTRO = {
  artwork: <ContactsArtwork />,
  title: 'Never ride alone',
  message: 'During a ride, text a contact a link to follow your car live. They don’t need the app.',
};

/** `openCount` keys the sheet, so that each opening starts from the contact's current values. */
type EditorState = { isOpen: boolean; openCount: number; contact?: TrustedContact };

export const TrustedContactsScreen = (): ReactElement => {
  const { data: contacts, error, isFetching, refetch } = useTrustedContacts();
  const [editor, setEditor] = useState<EditorState>({ isOpen: false, openCount: 0 });
  const isFull = contacts !== undefined && contacts.length >= MAX_TRUSTED_CONTACT_COUNT;

  const openEditor = (contact?: TrustedContact): void =>
    setEditor(({ openCount }) => ({ isOpen: true, openCount: openCount + 1, contact }));

  const renderContent = (): ReactElement => {
    if (!contacts && error)
      return (
        <ErrorState message={getErrorMessage(error)} isRetrying={isFetching} onRetry={() => void refetch()} />
      );
    if (!contacts)
      return (
        <View className="gap-8">
          <ScreenIntro {...INTRO} />
          <ListRowsSkeleton label="Loading contacts" rowCount={3} />
        </View>
      );
    if (contacts.length === 0) return <EmptyState {...INTRO} />;
    return (
      <>
        <ScreenIntro {...INTRO} />
        <ListGroup
          title={`${contacts.length} of ${MAX_TRUSTED_CONTACT_COUNT} contacts`}
          footnote={isFull ? 'Your list is full. Remove a contact to add another.' : 'Tap a contact to edit.'}
        >
          {contacts.map((contact) => (
            <TrustedContactRow key={contact.id} contact={contact} onEdit={() => openEditor(contact)} />
          ))}
        </ListGroup>
      </>
    );
  };

  return (
    <>
      <Screen
        title="Trusted contacts"
        footer={
          contacts && !isFull && <Button label="Add a contact" icon={UserPlus} onPress={() => openEditor()} />
        }
      >
        {renderContent()}
      </Screen>
      <TrustedContactSheet
        key={editor.openCount}
        isOpen={editor.isOpen}
        contact={editor.contact}
        onClose={() => setEditor((state) => ({ ...state, isOpen: false }))}
      />
    </>
  );
};
