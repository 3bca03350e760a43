import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '../../contexts/ThemeContext';
import {LIGHT_COLORS} from '../../styles/colors';
import {createStarPath} from './createStarPath';

const OUTER_STAR = createStarPath(64, 64, 64);
const INNER_STAR = createStarPath(64, 64, 53);
const BOOK =
  'M64 48c-6-6-17-7-26-5v36c9-2 20-1 26 5c6-6 17-7 26-5V43c-9-2-20-1-26 5v36';

/** An open book in an eight-pointed star: teal in both themes, or gold on the deep surface. */
export function AppMark({size = 128, isGold = false}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 128 128">
        <Path
          d={OUTER_STAR}
          fill={isGold ? colors.accent : LIGHT_COLORS.primary}
        />
        <Path
          d={INNER_STAR}
          fill="none"
          stroke={isGold ? colors.summary : colors.accent}
          strokeWidth={1.5}
        />
        <Path
          d={BOOK}
          fill="none"
          stroke={isGold ? colors.summary : colors.onSummary}
          strokeWidth={4}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
