import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import {
  frameOf,
  gridOf,
  LABEL_SIZE,
  labelsOf,
  type Drawing,
  type Frame,
  type Shape,
} from '@/components/trends/charts/drawing';
import { Readout, type Stop } from '@/components/trends/charts/Readout';
import { TraceLine } from '@/components/trends/charts/series';
import { fonts, sizes, space } from '@/constants/theme';
import { useTheme } from '@/context/appearance';

/** For the indicators, of which a member may have nine. */
export const SHORT_PLOT_HEIGHT = sizes.chart - 2 * space.lg;

interface PlotProps {
  drawing: Drawing;
  /** All that a screen reader gets of the chart. */
  summary: string;
  stops: Stop[];
  height?: number;
  /** Kept free under the axis, for the children. */
  roomBelow?: number;
  children?: (frame: Frame) => ReactNode;
}

function paths(shapes: Shape[] = []): ReactNode {
  return shapes.map((shape, index) => <Path key={index} {...shape} />);
}

export function Plot({
  drawing,
  summary,
  stops,
  height = sizes.chart,
  roomBelow = 0,
  children,
}: PlotProps): ReactNode {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const frame = frameOf(drawing, width, height);

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: height + roomBelow }}
    >
      {width > 0 && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.picture]}>
          <Svg width={width} height={height}>
            <Path {...gridOf(frame, theme)} />
            {paths(drawing.areas?.(frame))}
            {labelsOf(frame).map(({ text, anchor, x, y }, index) => (
              <SvgText
                key={index}
                x={x}
                y={y}
                textAnchor={anchor}
                fill={theme.tones.neutral.strong}
                fontFamily={fonts.regular}
                fontSize={LABEL_SIZE}
              >
                {text}
              </SvgText>
            ))}
          </Svg>
          {children?.(frame)}
          {drawing.traces?.map((trace) => (
            <TraceLine key={trace.color} frame={frame} trace={trace} />
          ))}
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            {paths(drawing.dots?.(frame))}
          </Svg>
        </View>
      )}
      <Readout frame={frame} stops={stops} />
    </View>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
