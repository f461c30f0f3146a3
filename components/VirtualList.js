import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';
import { InputScrollView } from './InputScrollView';
import { ListCell } from './ListGroup';
import { useScrollProps } from './useScrollProps';

const renderScrollView = (props) => <InputScrollView {...props} />;

function CardSeparator() {
  return <View style={styles.separator} />;
}

/**
 * The body of a `<Screen isScrollable={false}>`. With `isGrouped` the items are rows of one group;
 * without it they are separate cards.
 */
export function VirtualList({
  items,
  renderItem,
  isGrouped = true,
  header,
  footer,
  empty,
  onRefresh,
  ...props
}) {
  const scrollProps = useScrollProps({ onRefresh });

  function renderCell({ item, index }) {
    if (!isGrouped) return renderItem(item, index);
    return (
      <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
        {renderItem(item, index)}
      </ListCell>
    );
  }

  return (
    <FlatList
      {...scrollProps}
      data={items}
      renderItem={renderCell}
      ItemSeparatorComponent={isGrouped ? null : CardSeparator}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={empty ? <View style={styles.empty}>{empty}</View> : null}
      initialNumToRender={14}
      renderScrollComponent={renderScrollView}
      // Android's default detaches a row that the keyboard clips, which takes the focus from its field.
      removeClippedSubviews={false}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACING.md },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
  empty: { flexGrow: 1 },
});
