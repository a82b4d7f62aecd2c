import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { showDialog } from '../../../components/dialogStore';
import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/ListGroup';
import { Screen } from '../../../components/Screen';
import { showFailureToast } from '../../../components/showFailureToast';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toastStore';
import { openRide } from '../../navigation/navigationActions';
import { useActiveRide } from '../../ride/rideQueries';
import { useDeleteAccount } from '../api/accountMutations';
import { DeletionSummary } from '../components/DeletionSummary';
import { ExportRow } from '../components/ExportRow';

const DeletionRefusal = ({ rideId }: { rideId: string }): ReactElement => (
  <>
    <Banner
      tone="warning"
      title="You can’t delete your account during a ride"
      message="Come back once the ride has ended or been cancelled."
    />
    <Button label="Go to my ride" onPress={() => openRide(rideId)} />
  </>
);

const DeletionAction = (): ReactElement => {
  const deletion = useDeleteAccount();

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: 'Delete your account?',
      message: 'Your personal data is erased straight away, and we can’t bring it back.',
      confirmLabel: 'Delete permanently',
      cancelLabel: 'Keep my account',
      isDestructive: true,
      icon: Trash2,
    });
    if (!isConfirmed) return;
    // Success unmounts this screen, which would drop a callback given to `mutate`.
    await deletion.mutateAsync().then(
      () => showToast('Your account has been deleted', { tone: 'success' }),
      (error: unknown) => showFailureToast('Your account wasn’t deleted', error),
    );
  };

  return (
    <Button
      label="Delete my account"
      variant="danger"
      isLoading={deletion.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
};

export const DeleteAccountScreen = (): ReactElement => {
  const activeRide = useActiveRide();
  return (
    <Screen
      title="Delete account"
      footer={activeRide ? <DeletionRefusal rideId={activeRide.id} /> : <DeletionAction />}
    >
      <View className="flex-row items-center gap-3">
        <IconCircle icon={UserRoundX} tone="danger" size="medium" />
        <View className="flex-1">
          <Text role="heading" variant="subheading">
            This can’t be undone
          </Text>
          <Text variant="caption" tone="muted">
            You can sign up again with the same number, as a new account.
          </Text>
        </View>
      </View>
      <DeletionSummary />
      <ListGroup title="Before you go">
        <ExportRow />
      </ListGroup>
    </Screen>
  );
};
