import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { Frame, Point } from '@/components/trends/charts/drawing';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, radii, sizes, space } from '@/constants/theme';
import { themedStyles } from '@/context/appearance';

/** A place that a finger can land on. Its words are made only when one does. */
export interface Stop extends Point {
  describe: () => { value: string; details: string[] };
}

function Cursor({ frame, stop }: { frame: Frame; stop: Stop }): ReactNode {
  const styles = useStyles();
  const { value, details } = stop.describe();
  const x = frame.x(stop.x);
  const beside =
    x > frame.right / 2
      ? ({ left: 0, width: x - space.sm, alignItems: 'flex-end' } as const)
      : ({ left: x + space.sm, right: 0, alignItems: 'flex-start' } as const);
  return (
    <View style={[StyleSheet.absoluteFill, styles.cursor]}>
      <View style={[styles.rule, { left: x, height: frame.bottom }]} />
      <View style={[styles.ring, { left: x, top: frame.y(stop.y) }]} />
      <View style={[styles.side, beside]}>
        <View style={styles.bubble}>
          <Text variant="strong" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.words}>
            {value}
          </Text>
          {details.map((detail) => (
            <Text
              key={detail}
              variant="small"
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              style={styles.words}
            >
              {detail}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

/** Reads out the stop nearest to a tap or a sideways drag. Tapping it again puts the words away. */
export function Readout({ frame, stops }: { frame: Frame; stops: Stop[] }): ReactNode {
  const [chosenX, setChosenX] = useState<number>();
  const touch = useRef({ startX: 0, isDrag: false });
  const chosen = stops.find((stop) => stop.x === chosenX);

  function nearestTo({ nativeEvent }: GestureResponderEvent): number | undefined {
    const distance = (x: number): number => Math.abs(frame.x(x) - nativeEvent.locationX);
    return stops.map(({ x }) => x).sort((a, b) => distance(a) - distance(b))[0];
  }

  function begin({ nativeEvent }: GestureResponderEvent): void {
    touch.current = { startX: nativeEvent.locationX, isDrag: false };
  }

  function drag(event: GestureResponderEvent): void {
    touch.current.isDrag ||=
      Math.abs(event.nativeEvent.locationX - touch.current.startX) > space.sm;
    if (touch.current.isDrag) setChosenX(nearestTo(event));
  }

  function release(event: GestureResponderEvent): void {
    const tapped = nearestTo(event);
    if (!touch.current.isDrag) setChosenX(tapped === chosenX ? undefined : tapped);
  }

  return (
    <View
      testID="readout"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderGrant={begin}
      onResponderMove={drag}
      onResponderRelease={release}
    >
      {chosen && <Cursor frame={frame} stop={chosen} />}
    </View>
  );
}

const RING_SIZE = space.sm + space.xs;

const useStyles = themedStyles(({ colors }) => ({
  cursor: { pointerEvents: 'none' },
  rule: {
    position: 'absolute',
    width: sizes.line,
    marginLeft: -sizes.line / 2,
    backgroundColor: colors.text,
  },
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    margin: -RING_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: space.xxs,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
  side: { position: 'absolute' },
  bubble: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.text,
  },
  words: { color: colors.card },
}));
