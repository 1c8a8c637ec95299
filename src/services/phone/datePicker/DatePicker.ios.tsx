import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { Dialog } from "@/components/layout/Dialog";
import { Row } from "@/components/layout/Stack";
import { useColors, useScheme } from "@/theme/ThemeProvider";

import type { DatePickerProps } from "../../Services";

/** A calendar or a time wheel in a dialog. Nothing is confirmed before Done. */
export function DatePicker(props: DatePickerProps) {
  const { mode, title, value, maximumDate, onConfirm, onCancel } = props;
  const [selectedValue, setSelectedValue] = useState(value);
  const colors = useColors();
  const scheme = useScheme();

  return (
    <Dialog title={title} onDismiss={onCancel}>
      <DateTimePicker
        testID="date-picker"
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={selectedValue}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => setSelectedValue(date)}
        accentColor={colors.primary}
        themeVariant={scheme}
        style={styles.picker}
      />
      <Row gap="sm">
        <Button variant="secondary" label="Cancel" onPress={onCancel} style={styles.button} />
        <Button label="Done" onPress={() => onConfirm(selectedValue)} style={styles.button} />
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
  button: { flex: 1 },
});
