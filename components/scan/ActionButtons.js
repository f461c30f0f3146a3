import { Button } from '..';

/** The first of `actions` (`{ title, onPress }`) is the primary button. */
export function ActionButtons({ actions }) {
  return actions.map(({ title, onPress }, index) => (
    <Button
      key={title}
      title={title}
      variant={index === 0 ? 'primary' : 'secondary'}
      onPress={() => onPress()}
    />
  ));
}
