import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';

import {useTheme} from '../../contexts/ThemeContext';
import {createStarPath} from './createStarPath';

const TILE_SIZE = 88;
const STAR_CENTERS = [
  [22, 22],
  [66, 66],
];
const TILE_PATH = STAR_CENTERS.flatMap(([x, y]) =>
  [21, 12].map(radius => createStarPath(x, y, radius)),
).join('');

/** Fills its parent with the faint geometric pattern of the deep surface. */
export const StarPattern = memo(function StarPattern() {
  const {colors} = useTheme();
  const patternId = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.passive]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse">
            <Path d={TILE_PATH} fill="none" stroke={colors.summaryPattern} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  passive: {pointerEvents: 'none'},
});
