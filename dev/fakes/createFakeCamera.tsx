import type {
  Camera,
  QrScannerViewProps,
  SelfieViewProps,
} from '@aljihu/mobile/src/platform/Platform';
import { useEffect, useEffectEvent, useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createEmitter } from './createEmitter';
import { createFakePermission, type FakePermission } from './deviceFakes';
import { SAMPLE_SELFIE_BASE64 } from './sampleSelfie';

export interface FakeCamera extends Camera, FakePermission {
  /** False makes SelfieView report an error when it mounts. */
  isAvailable: boolean;
  scanQrCode: (text: string) => void;
}

export function createFakeCamera(): FakeCamera {
  const qrCodeEmitter = createEmitter<string>();

  function SelfieView({ ref, style, onReady, onError }: SelfieViewProps): ReactNode {
    useImperativeHandle(ref, () => ({ takeSelfie: async () => SAMPLE_SELFIE_BASE64 }));
    const reportMountResult = useEffectEvent(() => (camera.isAvailable ? onReady() : onError()));
    useEffect(() => void reportMountResult(), []);
    return (
      <View style={[styles.viewfinder, style]}>
        <View style={styles.head} />
        <View style={styles.shoulders} />
      </View>
    );
  }

  function QrScannerView({ style, onScan }: QrScannerViewProps): ReactNode {
    useEffect(() => qrCodeEmitter.subscribe(onScan), [onScan]);
    return <View style={[styles.viewfinder, style]} />;
  }

  const camera: FakeCamera = {
    ...createFakePermission(),
    isAvailable: true,
    scanQrCode: qrCodeEmitter.emitEvent,
    SelfieView,
    QrScannerView,
  };
  return camera;
}

const styles = StyleSheet.create({
  viewfinder: { backgroundColor: '#334155', alignItems: 'center', justifyContent: 'flex-end' },
  head: { width: '46%', aspectRatio: 0.82, borderRadius: 999, backgroundColor: '#94A3B8' },
  shoulders: {
    width: '80%',
    height: '24%',
    marginTop: 8,
    borderTopLeftRadius: 999,
    borderTopRightRadius: 999,
    backgroundColor: '#94A3B8',
  },
});
