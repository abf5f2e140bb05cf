import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderSVG } from 'uqr';

const SIZE = 240;

/** Black on white in either theme, because not every camera reads it inverted. */
export const QrCode = ({ text, label }: { text: string; label: string }) => (
  <View accessible role="img" aria-label={label} className="self-center">
    <SvgXml xml={renderSVG(text, { border: 4 })} width={SIZE} height={SIZE} />
  </View>
);
