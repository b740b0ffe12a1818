import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState } from 'react';
import {
  Keyboard,
  Modal,
  Platform,
  Pressable,
  Text,
  TouchableOpacity,
  View,
} from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { localText } from '../../core/schedules/localTime';
import type { DateTimeInputProps } from '../Services';
import { useStyles } from './NativeDateTimeInput.styles';

// The pickers work in UTC, where daylight saving skips no time of day.
const PICKER_ZONE = 'UTC';

const MODES = {
  date: {
    now: () => localText(Date.now(), 'YYYY-MM-DD'),
    toDate: (value: string) => new Date(`${value}T12:00:00Z`),
    toValue: (date: Date) => date.toISOString().slice(0, 10),
  },
  time: {
    now: () => localText(Date.now(), 'HH:mm'),
    toDate: (value: string) => new Date(`2000-01-01T${value}:00Z`),
    toValue: (date: Date) => date.toISOString().slice(11, 16),
  },
};

interface SpinnerSheetProps extends Pick<DateTimeInputProps, 'label' | 'mode'> {
  initial: Date;
  onPick(date: Date): void;
  onClose(): void;
}

const SpinnerSheet = ({
  label,
  mode,
  initial,
  onPick,
  onClose,
}: SpinnerSheetProps) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [date, setDate] = useState(initial);

  const finish = () => {
    onPick(date);
    onClose();
  };

  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <View style={styles.scrim} onAccessibilityEscape={onClose}>
        <Pressable
          accessible={false}
          style={styles.outside}
          onPress={onClose}
        />
        <View style={[styles.sheet, { paddingBottom: bottom }]}>
          <View style={styles.bar}>
            <TouchableOpacity
              accessibilityRole="button"
              style={styles.action}
              onPress={onClose}
            >
              <Text style={styles.actionLabel}>Cancel</Text>
            </TouchableOpacity>
            <Text accessibilityRole="header" style={styles.title}>
              {label}
            </Text>
            <TouchableOpacity
              accessibilityRole="button"
              style={styles.action}
              onPress={finish}
            >
              <Text style={styles.actionLabel}>Done</Text>
            </TouchableOpacity>
          </View>
          <DateTimePicker
            display="spinner"
            mode={mode}
            timeZoneName={PICKER_ZONE}
            value={date}
            style={styles.spinner}
            onValueChange={(_event, spun) => setDate(spun)}
          />
        </View>
      </View>
    </Modal>
  );
};

export const NativeDateTimeInput = ({
  label,
  mode,
  value,
  text,
  onChange,
}: DateTimeInputProps) => {
  const styles = useStyles();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { now, toDate, toValue } = MODES[mode];
  const initialDate = () => toDate(value ?? now());
  const choose = (date: Date) => onChange(toValue(date));

  const open = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') {
      setSheetOpen(true);
      return;
    }
    DateTimePickerAndroid.open({
      mode,
      value: initialDate(),
      timeZoneName: PICKER_ZONE,
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => choose(date),
    });
  };

  return (
    <>
      <TouchableOpacity
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityValue={{ text }}
        style={styles.field}
        onPress={open}
      >
        <Text
          numberOfLines={1}
          adjustsFontSizeToFit
          style={value ? styles.value : styles.unset}
        >
          {text}
        </Text>
      </TouchableOpacity>
      {isSheetOpen && (
        <SpinnerSheet
          label={label}
          mode={mode}
          initial={initialDate()}
          onPick={choose}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
};
