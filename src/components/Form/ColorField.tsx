import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import { SWATCHES } from '../../constants/palette';
import { readableOn } from '../../utils/readableOn';
import { Tap } from '../Basics/Tap';
import { Field } from './Field';
import { useStyles } from './Form.styles';

interface Props {
  value: string;
  onChange(color: string): void;
}

/** An imported timer may bring a colour of its own, which stays on offer. */
const swatchesWith = (color: string): [string, string][] => {
  const swatches = Object.entries<string>(SWATCHES);
  return swatches.some(([, hex]) => hex === color)
    ? swatches
    : [...swatches, ['Original', color]];
};

export const ColorField = ({ value, onChange }: Props) => {
  const styles = useStyles();
  const [swatches] = useState(() => swatchesWith(value));
  return (
    <Field label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {swatches.map(([name, color]) => (
          <Tap
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.swatchCell}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && (
                <Check color={readableOn(color)} size={20} strokeWidth={3} />
              )}
            </View>
          </Tap>
        ))}
      </View>
    </Field>
  );
};
