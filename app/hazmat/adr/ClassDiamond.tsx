import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILIES } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import type { Schemas } from '@/types/api';
import { DIAMOND_PATH, LABEL_COLORS, LABEL_DESIGNS } from './labelDesigns';

export function ClassDiamond({ adrClass, size = 48 }: { adrClass: Schemas['AdrClass']; size?: number }): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const { black } = LABEL_COLORS;
  const { background, pattern, symbol, symbolColor = black, numberColor = black } = LABEL_DESIGNS[adrClass];
  // Only the labels of class 5 print their division.
  const printedNumber = adrClass.startsWith('5') ? adrClass : adrClass.charAt(0);

  return (
    <View accessible role="img" aria-label={t('hazmat.classNumber', { adrClass })}>
      <Svg width={size} height={size} viewBox="-2 -2 104 104">
        <Path d={DIAMOND_PATH} fill={background} />
        {pattern && <Path d={pattern.path} fill={pattern.color} />}
        <Path d={DIAMOND_PATH} fill="none" stroke={palette.inputBorder} />
        <Path d="M7 50 50 7 93 50" fill="none" stroke={symbolColor} strokeWidth={1.5} />
        <Path d="M7 50 50 93 93 50" fill="none" stroke={numberColor} strokeWidth={1.5} />
        {symbol && <Path d={symbol} fill={symbolColor} fillRule="evenodd" />}
        <SvgText x={50} y={76} textAnchor="middle" fontFamily={FONT_FAMILIES.bold} fontSize={22} fill={numberColor}>
          {printedNumber}
        </SvgText>
      </Svg>
    </View>
  );
}
