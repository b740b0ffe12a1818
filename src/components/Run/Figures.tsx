import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { digitsText } from '../../core/wording/durations';
import { Label } from '../Basics/Label';

/** Glyph widths of the countdown font, in ems, with a little to spare. */
const DIGIT_WIDTH = 0.61;
const COLON_WIDTH = 0.28;

const PLACES = {
  ring: {
    testID: 'interval-remaining',
    size: 62,
    maxWidth: 196,
    textAlign: 'center',
  },
  card: {
    testID: 'interval-remaining',
    size: 34,
    maxWidth: 130,
    textAlign: 'right',
  },
  total: {
    testID: 'total-remaining',
    size: 16,
    maxWidth: 130,
    textAlign: 'left',
  },
} as const;

const styles = StyleSheet.create({
  digits: { position: 'absolute', top: 0, left: 0, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});

interface DigitsProps {
  place: keyof typeof PLACES;
  /** The longest time that the box has to hold. */
  longestSec: number;
  children: ReactNode;
}

/** A countdown in a box of fixed size, so that a new figure lays out nothing around it. */
export const Digits = ({ place, longestSec, children }: DigitsProps) => {
  const { testID, size, maxWidth, textAlign } = PLACES[place];
  const ems = [...digitsText(longestSec)].reduce(
    (sum, glyph) => sum + (glyph === ':' ? COLON_WIDTH : DIGIT_WIDTH),
    0,
  );
  const fontSize = Math.floor(
    Math.min(size * useWindowDimensions().fontScale, maxWidth / ems),
  );
  const box = {
    width: Math.ceil(ems * fontSize) + 2,
    height: Math.ceil(fontSize * 1.37),
  };
  return (
    <View style={box}>
      <Label
        testID={testID}
        type="digits"
        allowFontScaling={false}
        style={[
          styles.digits,
          box,
          { fontSize, textAlign, lineHeight: box.height },
        ]}
      >
        {children}
      </Label>
    </View>
  );
};

export const ProgressFill = ({
  done,
  color,
}: {
  done: number;
  color: string;
}) => (
  <View
    style={[
      styles.fill,
      { backgroundColor: color, transform: [{ scaleX: done }] },
    ]}
  />
);
