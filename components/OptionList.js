import { View } from 'react-native';

import { useSelectionFeedback } from '../hooks/feedback';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

/** A single choice among `options`: `[{ value, label, description?, icon? }]`. */
export function OptionList({ options, value, onChange, title, footnote }) {
  const selectValue = useSelectionFeedback(onChange);
  return (
    <View role="radiogroup" accessibilityLabel={title}>
      <ListGroup title={title} footnote={footnote}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              onPress={() => selectValue(option.value)}
              hasChevron={false}
              trailing={isSelected && <Icon name="checkmark" size={22} tone="accent" />}
            />
          );
        })}
      </ListGroup>
    </View>
  );
}
