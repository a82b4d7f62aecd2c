import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { formatCount } from '../../../format/count';
import { useServices } from '../../../runtime/runtimeContext';
import { STAR_VALUES } from '../core/stars';

type StarPickerProps = { /** 0 before the first choice. */ value: number; onChange: (stars: number) => void };

export const StarPicker = ({ value, onChange }: StarPickerProps): ReactElement => {
  const { device } = useServices();
  return (
    <View role="radiogroup" aria-label="Rating" className="flex-row justify-center">
      {STAR_VALUES.map((stars) => (
        <Pressable
          key={stars}
          role="radio"
          aria-label={formatCount(stars, 'star')}
          aria-checked={stars === value}
          onPress={() => {
            device.playHaptic('selection');
            onChange(stars);
          }}
          className="h-12 w-12 items-center justify-center active:opacity-60"
        >
          <Icon icon={Star} size={38} color={stars <= value ? 'star' : 'muted'} isFilled={stars <= value} />
        </Pressable>
      ))}
    </View>
  );
};
