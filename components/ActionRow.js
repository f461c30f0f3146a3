import { ActivityIndicator } from 'react-native';

import { useTheme } from '../hooks/theme';
import { Icon, InlineIcon } from './Icon';
import { ListRow } from './ListRow';

/** A row that reads as a command, in the accent or the error tone. */
export function ActionRow({ icon, tone = 'accent', isLoading, isDisabled, hasChevron, ...props }) {
  const { textColors } = useTheme();
  const chevron = hasChevron ? <Icon name="chevron-forward" size={18} tone={tone} /> : null;
  return (
    <ListRow
      leading={<InlineIcon name={icon} tone={tone} />}
      titleTone={tone}
      trailing={isLoading ? <ActivityIndicator color={textColors[tone]} /> : chevron}
      hasChevron={false}
      isDisabled={isDisabled || isLoading}
      {...props}
    />
  );
}
