import type { Ride } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '../../../components/Chip';
import { FontScaleLimit } from '../../../components/FontScaleLimit';
import { listQuickReplies } from '../core/quickReplies';

type QuickRepliesProps = {
  ride: Ride;
  onSelect: (text: string) => void;
  /** The parent's side padding in points. The row scrolls to the parent's edges. */
  parentPadding: number;
};

export const QuickReplies = ({ ride, onSelect, parentPadding }: QuickRepliesProps): ReactElement => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="always"
    showsHorizontalScrollIndicator={false}
    style={{ flexGrow: 0, marginHorizontal: -parentPadding }}
    contentContainerStyle={{ gap: 8, paddingHorizontal: parentPadding }}
  >
    <FontScaleLimit>
      {listQuickReplies(ride).map((text) => (
        <Chip key={text} label={text} onPress={() => onSelect(text)} />
      ))}
    </FontScaleLimit>
  </ScrollView>
);
