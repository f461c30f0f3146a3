import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { SPACING } from '../../constants/layout';

export function FormIntro({ title, message }) {
  return (
    <View style={styles.intro}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text variant="paragraph" tone="secondary">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});
