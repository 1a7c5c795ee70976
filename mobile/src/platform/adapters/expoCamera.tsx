import { Camera as ExpoCamera, CameraView, type BarcodeScanningResult } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import type { Camera, QrScannerViewProps, SelfieViewProps } from '../Platform';
import { convertPermission } from './convertPermission';
import { encodeSelfie } from './encodeSelfie';

/** A code that has been out of the frame for this long is reported again. */
const RESCAN_INTERVAL_MS = 2_000;

function SelfieView({ ref, style, onReady, onError }: SelfieViewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takeSelfie() {
      if (!cameraRef.current) {
        throw new Error('takeSelfie was called after SelfieView unmounted');
      }
      const photo = await cameraRef.current.takePictureAsync();
      return encodeSelfie(photo.uri);
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="front"
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

function QrScannerView({ style, onScan }: QrScannerViewProps): ReactNode {
  const lastScanRef = useRef({ text: '', scannedAt: 0 });

  function handleScan({ data: text }: BarcodeScanningResult): void {
    const lastScan = lastScanRef.current;
    const scannedAt = Date.now();
    lastScanRef.current = { text, scannedAt };
    if (text !== lastScan.text || scannedAt - lastScan.scannedAt > RESCAN_INTERVAL_MS) {
      onScan(text);
    }
  }

  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={handleScan}
    />
  );
}

export const expoCamera: Camera = {
  getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(convertPermission),
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(convertPermission),
  SelfieView,
  QrScannerView,
};
