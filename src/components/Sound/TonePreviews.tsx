import Music from 'lucide-react-native/icons/music';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { AUDIBLE_TONE_IDS, TONES } from '../../constants/tones';
import { useRuntime } from '../../hooks/useRuntime';
import { Button } from '../Basics/Button';
import { CaptionedCard } from '../Basics/Card';
import { layout } from '../Basics/layout';

const styles = StyleSheet.create({
  half: { flexBasis: '40%', flexGrow: 1, justifyContent: 'flex-start' },
});

export const TonePreviews = () => {
  const { speaker } = useRuntime();
  return (
    <CaptionedCard caption="Hear the tones" icon={Music}>
      <View style={layout.wrap}>
        {AUDIBLE_TONE_IDS.map(tone => (
          <Button
            key={tone}
            label={TONES[tone].label}
            spokenLabel={`Preview ${TONES[tone].label}`}
            icon={Play}
            style={styles.half}
            onPress={() => speaker.play(tone)}
          />
        ))}
      </View>
    </CaptionedCard>
  );
};
