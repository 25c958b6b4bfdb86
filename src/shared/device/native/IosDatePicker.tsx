import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Button, Row, Text } from '../../components';
import { formatCalendarDate } from '../../domain';
import { createStyles, SCRIM_OPACITY, useTheme } from '../../theme';
import type { DatePickerProps } from '../types';
import { convertToPickerDates } from './pickerDates';

/** iOS has a calendar view but no dialog. Turning its month wheel changes the value, so Done confirms. */
export default function IosDatePicker(props: DatePickerProps) {
  const { label, onPick, onCancel } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { value, minimumDate, maximumDate } = convertToPickerDates(props);
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <ScrollView contentContainerStyle={styles.viewport}>
        <View aria-modal onAccessibilityEscape={onCancel} style={styles.dialog}>
          <Text role="heading" variant="title" align="center">
            {label}
          </Text>
          <DateTimePicker
            mode="date"
            display="inline"
            value={selectedDate}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            accentColor={colors.link}
            onValueChange={(_event, date) => setSelectedDate(date)}
            style={styles.calendar}
          />
          <Row>
            <Button
              label={t('actions.cancel')}
              variant="secondary"
              onPress={onCancel}
              style={styles.action}
            />
            <Button
              label={t('actions.done')}
              onPress={() => onPick(formatCalendarDate(selectedDate))}
              style={styles.action}
            />
          </Row>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  scrim: { backgroundColor: colors.scrim, opacity: SCRIM_OPACITY },
  viewport: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2 * spacing.xxxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    padding: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  calendar: { alignSelf: 'center' },
  action: { flex: 1 },
}));
