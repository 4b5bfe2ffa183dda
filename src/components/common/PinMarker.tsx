import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/constants/theme';

import { Text } from './Text';

/** The marker's box at scale 1. Its tip is the middle of the bottom edge. */
export const PIN_MARKER_SIZE = { width: 44, height: 48 };

const OUTLINE_PATH = 'M22 46.5 11.4 32.2A16 16 0 1 1 32.6 32.2Z';
const HEAD_CENTRE_Y = 20;

const STATES = {
  open: { fill: 'accent', text: 'white', badge: undefined },
  readyToCheck: {
    fill: 'warning',
    text: 'text',
    badge: { path: 'M35.5 4.6V8.3l2.6 1.6', color: 'text' },
  },
  resolved: {
    fill: 'success',
    text: 'white',
    badge: { path: 'm32.6 8.2 2.4 2.4 4.4-4.9', color: 'success' },
  },
} as const;

interface PinMarkerProps {
  number: number;
  state?: keyof typeof STATES;
  scale?: number;
}

/** Decorative: the control that contains it supplies the label. */
export function PinMarker({ number, state = 'open', scale = 1 }: PinMarkerProps) {
  const { fill, text, badge } = STATES[state];
  const width = PIN_MARKER_SIZE.width * scale;
  const height = PIN_MARKER_SIZE.height * scale;
  return (
    <View aria-hidden style={{ width, height, pointerEvents: 'none' }}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${PIN_MARKER_SIZE.width} ${PIN_MARKER_SIZE.height}`}
      >
        <Path
          d={OUTLINE_PATH}
          fill="none"
          stroke={colors.divider}
          strokeWidth={5}
          strokeLinejoin="round"
        />
        <Path
          d={OUTLINE_PATH}
          fill={colors[fill]}
          stroke={colors.white}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {badge && (
          <>
            <Circle cx={36} cy={8} r={7.5} fill={colors.white} stroke={colors.divider} />
            <Path
              d={badge.path}
              fill="none"
              stroke={colors[badge.color]}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </>
        )}
      </Svg>
      <View
        className="absolute inset-x-0 top-0 items-center justify-center"
        style={{ height: HEAD_CENTRE_Y * 2 * scale, transform: [{ scale }] }}
      >
        <Text
          variant={number > 99 ? 'tab' : 'body'}
          weight="semibold"
          color={text}
          allowFontScaling={false}
        >
          {number}
        </Text>
      </View>
    </View>
  );
}
