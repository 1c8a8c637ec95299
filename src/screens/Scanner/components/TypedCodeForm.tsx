import Barcode from "lucide-react-native/icons/barcode";
import { useState } from "react";

import { Button } from "@/components/buttons/Button";
import { Field } from "@/components/forms/Field";
import { TextField } from "@/components/forms/TextField";
import { parseTypedBarcode } from "@/domain/barcodeText";

export function TypedCodeForm({ onSubmit }: { onSubmit(code: string): void }) {
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();

  function submitCode() {
    const result = parseTypedBarcode(text);
    if ("code" in result) onSubmit(result.code);
    else setError(result.error);
  }

  return (
    <>
      <Field label="Barcode" error={error}>
        <TextField
          label="Barcode"
          placeholder="Digits under the bars"
          icon={Barcode}
          inputMode="numeric"
          autoFocus
          value={text}
          onChangeText={(newText) => {
            setText(newText);
            setError(undefined);
          }}
          onSubmitEditing={submitCode}
          isInvalid={error !== undefined}
        />
      </Field>
      <Button label="Look it up" onPress={submitCode} />
    </>
  );
}
