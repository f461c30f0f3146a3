import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NumberField, Screen, SubmitButton } from '../../components';
import { useApiForm } from '../../hooks/form';
import { ApiError } from '../../services/apiError';
import { fillFields, pressButton } from '../support/actions';
import { renderScreen } from '../support/renderScreen';

const LIMITS = { required: true, minimum: 50, maximum: 1000 };

async function submitRadius(text, onSubmit) {
  await renderScreen(function FormScreen() {
    const form = useApiForm({ defaultValues: { radiusM: null }, onSubmit });
    return (
      <Screen footer={<SubmitButton form={form} title="Save" />}>
        <NumberField form={form} name="radiusM" label="Radius" limits={LIMITS} isLast />
      </Screen>
    );
  });
  await fillFields({ Radius: text });
  await pressButton('Save');
}

test('a number field submits a number', async () => {
  const onSubmit = jest.fn();

  await submitRadius('150', onSubmit);

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ radiusM: 150 }));
});

test.each([
  ['', 'Fill this in.'],
  ['49', 'Enter 50 or more.'],
  ['1001', 'Enter 1000 or less.'],
  ['75.5', 'Enter a whole number.'],
])('"%s" is refused with "%s"', async (text, expectedMessage) => {
  const onSubmit = jest.fn();

  await submitRadius(text, onSubmit);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a server error that names a field is shown once, at that field', async () => {
  const error = new ApiError({ code: 'invalid_request', field: 'radiusM' }, 400);

  await submitRadius('150', () => Promise.reject(error));

  const { children: message } = (await screen.findByText(/is not allowed/)).props;
  expect(screen.getByLabelText('Radius')).toHaveProp('accessibilityHint', message);
});

test('an unknown error shows a general message and keeps the value', async () => {
  await submitRadius('150', () => Promise.reject(new TypeError('a programming error')));

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Radius')).toHaveDisplayValue('150');
});

test('the return key does not repeat a submission that is in flight', async () => {
  let finishSubmission;
  const onSubmit = jest.fn(() => new Promise((resolve) => (finishSubmission = resolve)));
  await submitRadius('150', onSubmit);
  await waitFor(() => expect(onSubmit).toHaveBeenCalled());

  fireEvent(screen.getByLabelText('Radius'), 'submitEditing');
  finishSubmission();

  await screen.findByRole('button', { name: 'Save', busy: false });
  expect(onSubmit).toHaveBeenCalledTimes(1);
});
