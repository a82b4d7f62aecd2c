import type { ReactElement } from 'react';
import { Text } from './Text';

export const SectionHeader = ({ title }: { title: string }): ReactElement => (
  <Text role="heading" variant="caption" weight="bold" tone="muted" className="px-1 pb-2 pt-5">
    {title}
  </Text>
);
