import { Pressable, StyleSheet, Text, View } from "react-native";

interface MenuSectionProps<Option extends string> {
  title: string;
  options: readonly Option[];
  selected?: Option;
  onSelect(option: Option): void;
}

export function MenuSection<Option extends string>(props: MenuSectionProps<Option>) {
  const { title, options, selected, onSelect } = props;
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.options}>
        {options.map((option) => (
          <Pressable
            key={option}
            role="button"
            onPress={() => onSelect(option)}
            style={({ pressed }) => [
              styles.option,
              option === selected && styles.selectedOption,
              pressed && styles.pressedOption,
            ]}
          >
            <Text style={option === selected ? styles.selectedLabel : styles.label}>{option}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { color: "#6B5C48", fontSize: 12, fontWeight: "700", textTransform: "uppercase" },
  options: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  option: {
    backgroundColor: "#E7DABD",
    borderRadius: 18,
    paddingHorizontal: 12,
    paddingVertical: 9,
  },
  selectedOption: { backgroundColor: "#4A6738" },
  pressedOption: { opacity: 0.7 },
  label: { color: "#33291E" },
  selectedLabel: { color: "#FFFAEF" },
});
