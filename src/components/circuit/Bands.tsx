import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { bandsText } from '../../data/locales/names';
import { type BandColour, type ColourCode, colourCode } from '../../data/values/colourCode';
import { isOnePercent } from '../../data/values/series';
import type { Series } from '../../types/values';
import { Txt } from '../controls/content/Txt';
import { DISPLAY_TEXT_SCALE, NARROW_WIDTH } from '../controls/theme';
import { useWords } from '../controls/words';

const PAINTS: Readonly<Record<BandColour, string>> = {
  black: '#111111',
  brown: '#7A4420',
  red: '#D62718',
  orange: '#F57A00',
  yellow: '#FFE000',
  green: '#1B9440',
  blue: '#1C5FD6',
  violet: '#8A35C9',
  grey: '#7D7D7D',
  white: '#FFFFFF',
  gold: '#B8860B',
  silver: '#B4BCC6',
};

/** The tolerance band stands apart, as on the part. */
const BAND_X = [15, 24, 33, 47];

const BODY = (
  <>
    <Path d="M0 9H66" stroke="#8B959B" strokeWidth={2} />
    <Rect x={9} y={1} width={48} height={16} rx={5} fill="#E6D2A8" stroke="#9C8A62" />
  </>
);

function Resistor({ bands }: Pick<ColourCode, 'bands'>): ReactNode {
  return (
    <Svg aria-hidden width={66} height={18} style={{ flexShrink: 0 }}>
      {BODY}
      {bands.map((band, index) => (
        <Rect key={index} x={BAND_X[index]} y={1} width={5} height={16} fill={PAINTS[band]} />
      ))}
    </Svg>
  );
}

interface BandsProps {
  readonly id: string;
  readonly ohms: number;
  readonly series: Series;
}

export function Bands({ id, ohms, series }: BandsProps): ReactNode {
  const words = useWords();
  const narrow = useWindowDimensions().width < NARROW_WIDTH;
  const code = colourCode(ohms, series);
  const fiveBands = isOnePercent(ohms);
  const text = fiveBands
    ? words.t('field.onePercent')
    : bandsText(code, words) + (code.standard ? '' : `, ${words.t('field.nonStandard')}`);
  return (
    <View
      testID={`bands-${id}`}
      accessible
      role="img"
      aria-label={text}
      className="min-h-5 min-w-0 flex-1 flex-row items-center justify-end gap-1.5"
    >
      <Txt
        size="custom"
        ink="muted"
        numberOfLines={2}
        maxFontSizeMultiplier={DISPLAY_TEXT_SCALE}
        className="shrink text-right text-[11px] leading-[12px]"
      >
        {text}
      </Txt>
      {!fiveBands && (code.standard || !narrow) && <Resistor bands={code.bands} />}
    </View>
  );
}
