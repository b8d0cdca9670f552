import { TextInput } from 'react-native';
import type { ScannerProps } from '../src/device/Device';

/** Sees whatever text is typed into it. */
export function TestScanner({ onScan }: ScannerProps) {
  return <TextInput aria-label="Camera" onChangeText={onScan} />;
}
