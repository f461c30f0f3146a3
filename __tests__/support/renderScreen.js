import { render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { View } from 'react-native';

import { Root } from '../../contexts/Root';
import { createStandIns } from '../../dev/standIns';
import { addComponents } from '../../dev/standIns/components';
import * as rootLayout from '../../app/_layout';
import { StackLayout } from '../../screens/navigation/StackLayout';
// For its test environment settings.
import './renderApp';

/** Renders `Component` as the only route, inside the app's providers, on a signed-out phone. */
export async function renderScreen(Component) {
  const phone = createStandIns();
  const routes = getMockContext({
    _layout: { ...rootLayout, default: StackLayout },
    index: Component,
  });
  render(
    <Root adapters={addComponents(phone)} routes={routes} location="/">
      <View testID="started" />
    </Root>,
  );
  await screen.findByTestId('started', { includeHiddenElements: true });
  return phone;
}
