import { MAX_QUERY_LENGTH } from "@understory/catalog";
import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { TextField } from "@/components/forms/TextField";
import type { SearchScope } from "@/foods/FoodService";

interface SearchFieldProps {
  scope: SearchScope;
  text: string;
  onChangeText(text: string): void;
}

export function SearchField({ scope, text, onChangeText }: SearchFieldProps) {
  return (
    <TextField
      label="Search foods"
      placeholder={scope === "catalog" ? "Search foods" : "Search a chain or a dish"}
      icon={Search}
      value={text}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        text !== "" && (
          <IconButton
            variant="plain"
            icon={CircleX}
            color="textMuted"
            label="Clear search"
            onPress={() => onChangeText("")}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginHorizontal: -10 },
});
