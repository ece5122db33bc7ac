import { PixelRatio, StyleSheet, View } from 'react-native';

import { getQrImagePixelSize, type QrSymbol } from '../../utils/urls/createQrSymbol';
import { QrCodeImage } from './QrCodeImage';

interface QrCaptureViewProps {
  symbol: QrSymbol;
  ref: React.Ref<View>;
}

/** The source of the saved image. It is laid out off screen, because a capture has the resolution of its view. */
export function QrCaptureView({ symbol, ref }: QrCaptureViewProps): React.JSX.Element {
  const size = getQrImagePixelSize(symbol) / PixelRatio.get();

  return (
    <View
      ref={ref}
      aria-hidden
      collapsable={false}
      style={[styles.view, { top: -size, left: -size, width: size, height: size }]}
    >
      <QrCodeImage symbol={symbol} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { position: 'absolute', backgroundColor: 'white', pointerEvents: 'none' },
});
