import { NativeTabs } from 'expo-router/unstable-native-tabs';
import { Platform } from 'react-native';

import { FONT_FAMILY } from '../constants/typography';
import { useTheme } from '../hooks/theme';

const { Trigger } = NativeTabs;

export function TabBar({ tabs }) {
  const { colors } = useTheme();
  const isAndroid = Platform.OS === 'android';

  return (
    <NativeTabs
      // iOS draws its own translucent material.
      backgroundColor={isAndroid ? colors.card : undefined}
      disableTransparentOnScrollEdge
      iconColor={{ default: colors.textSecondary, selected: colors.accentText }}
      indicatorColor={colors.accentSoft}
      labelStyle={{
        default: { color: colors.textSecondary, fontFamily: FONT_FAMILY.medium },
        selected: { color: colors.accentText, fontFamily: FONT_FAMILY.semibold },
      }}
      labelVisibilityMode="labeled"
      tintColor={colors.accentText}
    >
      {tabs.map(({ name, title, sf, md, badge }) => (
        // On iOS the screens pad themselves by the safe area, which includes the bar.
        <Trigger key={name} name={name} disableAutomaticContentInsets={!isAndroid}>
          <Trigger.Label>{title}</Trigger.Label>
          <Trigger.Icon sf={sf} md={md} />
          {badge && <Trigger.Badge>{badge}</Trigger.Badge>}
        </Trigger>
      ))}
    </NativeTabs>
  );
}
