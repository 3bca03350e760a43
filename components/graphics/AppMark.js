import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '../../contexts/ThemeContext';
import {createStarPath} from './createStarPath';

// The geometry of assets/artwork/mark.svg, from which the launch screens are drawn.
const OUTER_STAR = createStarPath(0, 0, 64);
const INNER_STAR = createStarPath(0, 0, 53);
const BOOK =
  'M0-14C-7-20.5-16-22.5-26-20.5V14.5C-16 12.5-7 14.5 0 21 7 14.5 16 12.5 26 14.5V-20.5C16-22.5 7-20.5 0-14ZM0-14V21';

/** An open book in an eight-pointed star: teal, or gold on the deep surface. */
export function AppMark({size = 128, isGold = false}) {
  const {colors} = useTheme();
  const {star, inlay, book} = isGold
    ? {star: colors.accent, inlay: colors.summary, book: colors.summary}
    : {star: colors.primary, inlay: colors.markInlay, book: colors.onPrimary};
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-64 -64 128 128">
        <Path d={OUTER_STAR} fill={star} />
        <Path d={INNER_STAR} fill="none" stroke={inlay} strokeWidth={2} />
        <Path
          d={BOOK}
          fill="none"
          stroke={book}
          strokeWidth={4.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
