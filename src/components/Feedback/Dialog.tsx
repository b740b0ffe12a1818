import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../Basics/Button';
import { Label } from '../Basics/Label';
import { useStyles } from './Feedback.styles';

export interface DialogContent {
  title: string;
  message?: string;
  choices?: ButtonProps[];
  closeLabel?: string;
  /** Also called before any choice. */
  onClose(): void;
}

export const Dialog = ({ content }: { content: DialogContent | null }) => {
  const styles = useStyles();
  if (!content) {
    return null;
  }
  const {
    title,
    message,
    choices = [],
    closeLabel = 'Cancel',
    onClose,
  } = content;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.dialogContent}>
            <View style={styles.dialogWords}>
              <Label role="heading" type="section">
                {title}
              </Label>
              {!!message && <Label ink="muted">{message}</Label>}
            </View>
            {choices.map((choice, index) => (
              <Button
                key={index}
                {...choice}
                onPress={() => {
                  onClose();
                  choice.onPress();
                }}
              />
            ))}
            <Button label={closeLabel} look="link" onPress={onClose} />
          </ScrollView>
        </View>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
      </View>
    </Modal>
  );
};
