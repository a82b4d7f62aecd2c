import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_RATING_COMMENT_LENGTH, ratingInputSchema } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toastStore';
import { useConfirmDiscard } from '../../../components/useConfirmDiscard';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { goBack } from '../../navigation/navigationActions';
import { useRateRide, useSkipRating } from '../api/ratingMutations';
import { getCounterpartName } from '../core/counterpartName';
import { listRatingTags } from '../core/ratingTags';
import { FareSummary, type CompletedRideProps } from './FareSummary';
import { StarPicker } from './StarPicker';
import { TagPicker } from './TagPicker';

export const RatingStep = ({ ride, payment }: CompletedRideProps): ReactElement => {
  const submission = useRateRide(ride.id);
  const skip = useSkipRating(ride.id);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(ratingInputSchema),
    defaultValues: { stars: 0, tags: [], comment: '' },
  });
  const [stars, tags = [], comment = ''] = useWatch({ control, name: ['stars', 'tags', 'comment'] });
  const hasComment = comment.trim() !== '';
  const confirmDiscard = useConfirmDiscard();
  const disableGuard = useDiscardGuard(hasComment);

  const leaveScreen = (): void => {
    disableGuard();
    goBack();
  };
  const changeStars = (newStars: number): void => {
    setValue('stars', newStars);
    setValue(
      'tags',
      tags.filter((tag) => listRatingTags(ride.viewerRole, newStars).includes(tag)),
    );
  };
  const skipRating = async (): Promise<void> => {
    if (hasComment && !(await confirmDiscard())) return;
    skip.mutate();
    leaveScreen();
  };
  const submitRating = handleSubmit((input) => {
    submission.mutate(input, {
      onSuccess: () => {
        showToast('Thanks for your rating', { tone: 'success' });
        leaveScreen();
      },
    });
  });

  return (
    <Screen
      header="none"
      footer={
        <>
          {submission.error && (
            <Banner tone="danger" message={`Rating not sent. ${getErrorMessage(submission.error)}`} />
          )}
          <Button
            label="Submit rating"
            isDisabled={stars === 0}
            isLoading={submission.isPending}
            onPress={() => void submitRating()}
          />
        </>
      }
    >
      <FareSummary
        ride={ride}
        payment={payment}
        dismissAction={{ label: 'Skip', onPress: () => void skipRating() }}
      />
      <Text role="heading" variant="subheading" className="pb-1 pt-4 text-center">
        How was your ride with {getCounterpartName(ride)}?
      </Text>
      <StarPicker value={stars} onChange={changeStars} />
      {stars === 0 ? (
        <Text variant="caption" tone="muted" className="pt-1 text-center">
          Tap a star to rate
        </Text>
      ) : (
        <View className="gap-3 pt-2">
          <TagPicker
            tags={listRatingTags(ride.viewerRole, stars)}
            value={tags}
            onChange={(selectedTags) => setValue('tags', selectedTags)}
          />
          <FormTextField
            control={control}
            name="comment"
            label="Comment"
            isLabelHidden
            placeholder="Add a comment"
            multiline
            characterLimit={MAX_RATING_COMMENT_LENGTH}
          />
        </View>
      )}
    </Screen>
  );
};
