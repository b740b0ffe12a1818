import Film from 'lucide-react-native/icons/film';
import { StyleSheet, View } from 'react-native';
import type { Preset } from '../../types/preset';
import { CaptionedCard } from '../Basics/Card';
import { Hint, Label } from '../Basics/Label';

const styles = StyleSheet.create({
  fact: { flexDirection: 'row' },
  name: { flex: 2 },
  value: { flex: 3 },
});

export const FilmFacts = ({
  preset: { developer, dilution, iso, tempC, source },
}: {
  preset: Preset;
}) => {
  if (!source) {
    return null;
  }
  const facts = {
    Developer: `${developer}, ${dilution}`,
    'Exposed at': `ISO ${iso}`,
    Temperature: `${tempC} °C`,
    'Published by':
      source.publisher +
      (source.transcribed ? ', read from a transcription' : ''),
    Agitation: source.agitation ?? "Not confirmed; follow the maker's sheet.",
  };
  return (
    <CaptionedCard caption="Development" icon={Film}>
      {Object.entries(facts).map(([name, value]) => (
        <View key={name} style={styles.fact}>
          <Label ink="muted" style={styles.name}>
            {name}
          </Label>
          <Label style={styles.value}>{value}</Label>
        </View>
      ))}
      <Hint text="A starting point for 35 mm film in a small tank." />
    </CaptionedCard>
  );
};
