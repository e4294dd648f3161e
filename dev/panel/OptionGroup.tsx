import { Pressable, StyleSheet, Text, View } from 'react-native';

interface OptionGroupProps<Option extends string> {
  title: string;
  detail?: string;
  options: readonly Option[];
  selectedOption?: Option;
  onSelect: (option: Option) => Promise<void>;
}

export function OptionGroup<Option extends string>({
  title,
  detail,
  options,
  selectedOption,
  onSelect,
}: OptionGroupProps<Option>) {
  return (
    <View style={styles.group}>
      <Text style={styles.title}>
        {title} {detail}
      </Text>
      <View style={styles.options}>
        {options.map((option) => (
          <Pressable
            key={option}
            role="button"
            aria-label={`${title}: ${option}`}
            style={({ pressed }) => [
              styles.option,
              (pressed || option === selectedOption) && styles.selectedOption,
            ]}
            onPress={() => void onSelect(option)}
          >
            <Text style={styles.optionText}>{option}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  title: { color: '#A9B1BF', fontSize: 12, fontWeight: '600' },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: { padding: 10, borderRadius: 8, backgroundColor: '#343A46' },
  selectedOption: { backgroundColor: '#1463D6' },
  optionText: { color: '#FFFFFF', fontSize: 13 },
});
