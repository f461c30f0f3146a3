import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useSelectionFeedback } from '../hooks/feedback';
import { ListRow } from './ListRow';

/** The whole row is the control, so the switch itself takes no touches and no focus. */
export function SwitchRow({ value, onChange, ...props }) {
  const selectValue = useSelectionFeedback(onChange);
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => selectValue(!value)}
      hasChevron={false}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
