import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';

type TagPickerProps = { tags: string[]; value: string[]; onChange: (selectedTags: string[]) => void };

export const TagPicker = ({ tags, value, onChange }: TagPickerProps): ReactElement => (
  <View className="flex-row flex-wrap justify-center gap-2">
    {tags.map((tag) => (
      <Chip
        key={tag}
        label={tag}
        isSelected={value.includes(tag)}
        onPress={() =>
          onChange(value.includes(tag) ? value.filter((other) => other !== tag) : [...value, tag])
        }
      />
    ))}
  </View>
);
