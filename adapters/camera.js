import { Camera, CameraView } from 'expo-camera';

import { toPermission } from './permission';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** Calls `onCode` for every frame that shows a code, so the same text arrives many times. */
function Scanner({ onCode, isTorchOn = false, style }) {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onCode(data)}
      style={style}
    />
  );
}

export const camera = {
  getPermission: async () => toPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermission(await Camera.requestCameraPermissionsAsync()),
  Scanner,
};
