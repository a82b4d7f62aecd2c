import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';

type ListGroupProps = { children: ReactNode; title?: string; footnote?: string };

/** A card of rows, with a divider between its direct children. */
export const ListGroup = ({ children, title, footnote }: ListGroupProps): ReactElement => (
  <View>
    {title !== undefined && <SectionHeader title={title} />}
    <View className="overflow-hidden rounded-card border border-border bg-surface">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider className="mx-4" />}
            {row}
          </Fragment>
        ))}
    </View>
    {footnote !== undefined && (
      <Text variant="caption" tone="muted" className="px-1 pt-2">
        {footnote}
      </Text>
    )}
  </View>
);
