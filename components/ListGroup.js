import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/layout';
import { SurfaceContext } from '../contexts/ThemeContext';
import { useControlBackground, useTheme } from '../hooks/theme';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';

/** One row's share of a group's frame, so that a virtualised list looks like a ListGroup. */
export function ListCell({ isFirst, isLast, children }) {
  const { colors } = useTheme();
  const backgroundColor = useControlBackground();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor, borderColor: colors.border },
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}
    >
      <SurfaceContext value="card">{children}</SurfaceContext>
    </View>
  );
}

export function ListGroup({ title, value, footnote, children, style }) {
  const rows = Children.toArray(children);
  return (
    <View style={style}>
      {title && <SectionHeader title={title} value={value} />}
      {rows.map((row, index) => (
        <ListCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
      {footnote && (
        <Text variant="detail" tone="secondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.group,
    borderTopRightRadius: RADIUS.group,
  },
  lastCell: { borderBottomLeftRadius: RADIUS.group, borderBottomRightRadius: RADIUS.group },
  footnote: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
