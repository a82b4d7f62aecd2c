import { countCodePoints, MAX_MESSAGE_LENGTH, messageInputSchema } from '@sameway/contracts';
import { clsx } from 'clsx';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { FieldError } from '../../../components/FieldError';
import { getFieldOutlineClass } from '../../../components/fieldOutline';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TextInput } from '../../../components/TextInput';
import { useRuntime } from '../../../runtime/runtimeContext';
import { useConnectionStatus } from '../../connectivity/connectivityHooks';
import { getCounterpart, type ChatRide } from '../core/chatRide';
import { useSendMessage } from '../hooks/useSendMessage';
import { ChatCaption } from './ChatCaption';
import { QuickReplies } from './QuickReplies';

const COUNTER_MIN_LENGTH = MAX_MESSAGE_LENGTH - 50;
const FOOTER_PADDING_POINTS = 20;
// A longer placeholder would wrap and enlarge the empty input.
const MAX_PLACEHOLDER_NAME_LENGTH = 10;
// Leaves room for the header and a message above an open keyboard.
const MAX_INPUT_HEIGHT_FRACTION = 0.14;

export const Composer = ({ ride }: { ride: ChatRide }): ReactElement => {
  const { chat } = useRuntime();
  const draft = useStore(chat.draft, (value) =>
    value?.assignmentId === ride.assignmentId ? value.text : '',
  );
  const sendMessage = useSendMessage(ride);
  const isOnline = useConnectionStatus() === 'online';
  const { height: windowHeight } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);

  const { displayName } = getCounterpart(ride);
  const label = `Message ${displayName}`;
  const characterCount = countCodePoints(draft.trim());
  const validation = messageInputSchema.shape.text.safeParse(draft);
  const errorMessage = characterCount === 0 ? undefined : validation.error?.issues[0]?.message;

  const setDraft = (text: string): void => chat.draft.setState({ assignmentId: ride.assignmentId, text });

  const sendDraft = (): void => {
    sendMessage(draft);
    setDraft('');
  };

  return (
    <View className="gap-2.5">
      {!isOnline && <ChatCaption icon={Clock} text="Messages send when you’re back online" />}
      {characterCount === 0 && (
        <QuickReplies ride={ride} onSelect={sendMessage} parentPadding={FOOTER_PADDING_POINTS} />
      )}
      {(characterCount >= COUNTER_MIN_LENGTH || errorMessage !== undefined) && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <FieldError message={errorMessage} />
          </View>
          <Text variant="caption" isTabular tone={characterCount > MAX_MESSAGE_LENGTH ? 'danger' : 'muted'}>
            {characterCount}/{MAX_MESSAGE_LENGTH}
          </Text>
        </View>
      )}
      <View className="flex-row items-end gap-2.5">
        <View
          className={clsx(
            'min-h-12 flex-1 justify-center rounded-card border-2 bg-fill py-2',
            getFieldOutlineClass(isFocused, errorMessage !== undefined),
          )}
        >
          <TextInput
            multiline
            aria-label={label}
            placeholder={displayName.length <= MAX_PLACEHOLDER_NAME_LENGTH ? label : 'Write a message'}
            value={draft}
            onChangeText={setDraft}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            className="px-4 py-1"
            style={{ maxHeight: windowHeight * MAX_INPUT_HEIGHT_FRACTION }}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="primary"
          isDisabled={!validation.success}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
};
