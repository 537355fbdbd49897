import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { quoteValue } from '../../import-export/errors';
import type { Question } from '../../import-export/mapping/importMapping';
import { Card } from '../../ui/Card';
import { Chip, ChipGroup } from '../../ui/Chip';
import { useFormatter } from '../../ui/format/FormatterContext';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

const PROMPTS: Record<Question['kind'], (value: string) => string> = {
  dateOrder: (value) => `Which date is ${value}?`,
  decimalSeparator: (value) => `Which number is ${value}?`,
  choice: (value) => `What does ${value} mean?`,
};

interface QuestionCardProps {
  question: Question;
  answer: string | undefined;
  onAnswer(answer: string): void;
}

export function QuestionCard({ question, answer, onAnswer }: QuestionCardProps) {
  const { formatDate, formatNumber } = useFormatter();
  const prompt = PROMPTS[question.kind](quoteValue(question.value));

  function formatOption(label: string): string {
    if (question.kind === 'choice') return label;
    if (question.kind === 'dateOrder') return formatDate(label);
    // The two readings look alike, so each says its size in words.
    return `${formatNumber(Number(label))} (${Math.abs(Number(label)) < 1000 ? 'decimal' : 'thousands'})`;
  }

  return (
    <Card isPadded>
      <View style={styles.heading}>
        <Icon
          glyph={answer ? CircleCheck : CircleQuestionMark}
          color={answer ? 'green' : 'amber'}
          size={22}
        />
        <View style={styles.texts}>
          <Text weight="semibold">{prompt}</Text>
          <Text
            variant="secondary"
            color="secondaryText"
          >{`In the column ${quoteValue(question.header)}`}</Text>
        </View>
      </View>
      <View role="radiogroup" aria-label={prompt}>
        <ChipGroup>
          {question.options.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              text={formatOption(label)}
              isSelected={value === answer}
              onPress={() => onAnswer(value)}
            />
          ))}
        </ChipGroup>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 1 },
});
