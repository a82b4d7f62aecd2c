import { earningsQuerySchema } from '@sameway/contracts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';

type WeekPickerProps = { weekOffset: number; onChange: (weekOffset: number) => void };

const isWeekAvailable = (weekOffset: number): boolean =>
  earningsQuerySchema.safeParse({ weekOffset }).success;

export const WeekPicker = ({ weekOffset, onChange }: WeekPickerProps): ReactElement => (
  <View className="-my-1 flex-row gap-2">
    <IconButton
      icon={ChevronLeft}
      label="Previous week"
      variant="filled"
      isDisabled={!isWeekAvailable(weekOffset + 1)}
      onPress={() => onChange(weekOffset + 1)}
    />
    <IconButton
      icon={ChevronRight}
      label="Next week"
      variant="filled"
      isDisabled={!isWeekAvailable(weekOffset - 1)}
      onPress={() => onChange(weekOffset - 1)}
    />
  </View>
);
