import { checkSticker } from '@qris/core/rules/checkSticker';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import type { StackParams } from '../../navigation/routes';
import { StickerScanner } from './StickerScanner';
import { StickerVerdict } from './StickerVerdict';

export function StickerCheckScreen({ route }: NativeStackScreenProps<StackParams, 'StickerCheck'>): ReactElement {
  const [scanned, setScanned] = useState<string | null>(null);
  if (scanned === null) return <StickerScanner onScan={setScanned} />;
  return (
    <StickerVerdict
      {...route.params}
      check={checkSticker(scanned, route.params.payload)}
      onScanAgain={() => setScanned(null)}
    />
  );
}
