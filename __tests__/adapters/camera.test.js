import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { camera } from '../../adapters/camera';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

test('reports a permission that only the system settings can change as blocked', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect(await camera.getPermission()).toBe('blocked');
});

test('reports the answer to the permission prompt', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });

  expect(await camera.requestPermission()).toBe('granted');
});

test('reads only QR codes, with the back camera', () => {
  render(<camera.Scanner onCode={jest.fn()} isTorchOn />);

  expect(screen.root.props).toMatchObject({
    facing: 'back',
    enableTorch: true,
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

test('passes on the text of a scanned code', () => {
  const onCode = jest.fn();
  render(<camera.Scanner onCode={onCode} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'v1|code', cornerPoints: [] });

  expect(onCode).toHaveBeenCalledWith('v1|code');
});
