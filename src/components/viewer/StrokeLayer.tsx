import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import type { Stroke } from '@/types/records';
import type { Point, Size } from '@/utils/pinGeometry';
import { buildStrokePath, getStrokeThickness, toPoints } from '@/utils/strokes';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export type Pen = Pick<Stroke, 'colour' | 'width'>;

export interface DraftStroke extends Pen {
  points: SharedValue<Point[]>;
}

const StrokePath = memo(function StrokePath({ stroke, image }: { stroke: Stroke; image: Size }) {
  return (
    <Path
      testID="stroke"
      d={buildStrokePath(toPoints(stroke.points), image)}
      stroke={stroke.colour}
      strokeWidth={getStrokeThickness(stroke.width, image)}
    />
  );
});

function DraftPath({ points, colour, width, image }: DraftStroke & { image: Size }) {
  const animatedProps = useAnimatedProps(() => ({
    d: buildStrokePath(points.get(), image),
  }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      stroke={colour}
      strokeWidth={getStrokeThickness(width, image)}
    />
  );
}

interface StrokeLayerProps {
  strokes: readonly Stroke[];
  /** The size at which the photo is laid out. */
  image: Size;
  draft?: DraftStroke;
}

export function StrokeLayer({ strokes, image, draft }: StrokeLayerProps) {
  return (
    <Svg aria-hidden width={image.width} height={image.height} style={StyleSheet.absoluteFill}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {strokes.map((stroke) => (
          <StrokePath key={stroke.id} stroke={stroke} image={image} />
        ))}
        {draft && <DraftPath {...draft} image={image} />}
      </G>
    </Svg>
  );
}
