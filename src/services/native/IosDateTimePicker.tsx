import DateTimePicker from '@react-native-community/datetimepicker';
import {useEffect, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Row} from '../../components/Flex';
import {Sheet} from '../../components/sheets/Sheet';
import {useAppTheme} from '../../constants/theme';
import type {DateTimePickerProps} from '../device';

export function IosDateTimePicker(props: DateTimePickerProps) {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <PickerForm {...props} />
    </Sheet>
  );
}

function PickerForm({
  value,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const {colors, dark} = useAppTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <>
      <DateTimePicker
        mode="datetime"
        // A spinner's vertical drag would compete with the sheet's.
        display="inline"
        value={selectedValue}
        timeZoneName={timeZone}
        themeVariant={dark ? 'dark' : 'light'}
        accentColor={colors.primaryText}
        onValueChange={(_event, newValue) => setSelectedValue(newValue)}
        style={styles.picker}
      />
      <Row>
        <Button
          label="Cancel"
          variant="secondary"
          flex={1}
          onPress={() => onCancel()}
        />
        <Button
          label="Done"
          flex={2}
          onPress={() => onConfirm(selectedValue)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
