import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { PillButton } from '..';
import { SPACING } from '../../constants/layout';

// Leaves part of the previous chip in view, which shows that the row scrolls.
const SCROLL_MARGIN = 56;

export function FilterChips({ filters, value, onChange }) {
  const { t } = useTranslation();
  const scrollViewRef = useRef(null);
  const [offsets, setOffsets] = useState({});
  const selectedOffset = offsets[value] ?? 0;

  // A link can select a chip that lies off screen.
  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {filters.map((filter) => (
        <PillButton
          key={filter}
          title={t(`people:filter.${filter}`)}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets((previous) => ({ ...previous, [filter]: layout.x }))
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
