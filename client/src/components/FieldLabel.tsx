import type { ReactElement } from 'react';
import { Text } from './Text';

export const FieldLabel = ({ label }: { label: string }): ReactElement => (
  <Text variant="caption" weight="bold" tone="muted" className="px-1">
    {label}
  </Text>
);
