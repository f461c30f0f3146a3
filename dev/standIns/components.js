import { Tabs } from 'expo-router/js-tabs';
import { useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { FONT_FAMILY } from '../../constants/typography';
import { useTheme } from '../../hooks/theme';

const TAB_BAR_HEIGHT = 60;

// Native tabs have nothing to press in Jest, and draw over the content in a browser.
function TabBar({ tabs }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.accentText,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarLabelPosition: 'below-icon',
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: styles.tabLabel,
    tabBarIconStyle: styles.tabIcon,
    tabBarBadgeStyle: [styles.tabBadge, { backgroundColor: colors.errorText, color: colors.card }],
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + insets.bottom,
      backgroundColor: colors.card,
      borderTopColor: colors.border,
    },
  };

  return (
    <Tabs screenOptions={screenOptions}>
      {tabs.map(({ name, title, icon, badge }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarBadge: badge,
            tabBarIcon: ({ color, focused }) => (
              <View
                style={[styles.tabIndicator, focused && { backgroundColor: colors.accentSoft }]}
              >
                <Icon name={focused ? icon : `${icon}-outline`} size={22} color={color} />
              </View>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

function DateTimePicker({ value, onConfirm, onCancel }) {
  const { colors } = useTheme();
  const [text, setText] = useState(value);
  return (
    <Sheet isVisible onClose={onCancel}>
      <TextInput
        accessibilityLabel="Picker value"
        value={text}
        onChangeText={setText}
        style={[styles.pickerField, { color: colors.text, backgroundColor: colors.inset }]}
      />
      <Button title="Confirm picker" onPress={() => onConfirm(text)} />
    </Sheet>
  );
}

/** Completes the stand-ins of `createStandIns` with the adapters that are React components. */
export function addComponents(phone) {
  function Scanner({ onCode, style }) {
    useEffect(() => phone.camera.subscribeToCodes(onCode), [onCode]);
    return <View testID="scanner" style={[styles.scanner, style]} />;
  }

  return { ...phone, camera: { ...phone.camera, Scanner }, TabBar, DateTimePicker };
}

const styles = StyleSheet.create({
  tabLabel: { fontFamily: FONT_FAMILY.medium, fontSize: 11, lineHeight: 14 },
  tabIcon: { width: 52, height: 30, marginBottom: 2 },
  tabIndicator: {
    width: 52,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tabBadge: { top: -2, end: 0, fontFamily: FONT_FAMILY.semibold, fontSize: 11 },
  pickerField: { borderRadius: 14, fontSize: 22, padding: 16, textAlign: 'center' },
  scanner: { backgroundColor: '#2A2F38' },
});
