import QRCode from 'react-native-qrcode-svg';

import {
  QR_ERROR_CORRECTION_LEVEL,
  QUIET_ZONE_MODULE_COUNT,
  type QrSymbol,
} from '../../utils/urls/createQrSymbol';

interface QrCodeImageProps {
  symbol: QrSymbol;
  /** Includes the quiet zone. */
  size: number;
}

/** Black on white in both themes, because many scanners cannot read an inverted code. */
export function QrCodeImage({ symbol, size }: QrCodeImageProps): React.JSX.Element {
  return (
    <QRCode
      value={symbol.text}
      ecl={QR_ERROR_CORRECTION_LEVEL}
      size={size}
      quietZone={(size / symbol.moduleCount) * QUIET_ZONE_MODULE_COUNT}
      color="black"
      backgroundColor="white"
    />
  );
}
