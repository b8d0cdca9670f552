import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import type { Device, ScannerProps } from '../device/Device';

export const camera: Device['camera'] = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
  Scanner,
};

function Scanner({ onScan, onError }: ScannerProps): ReactElement {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
