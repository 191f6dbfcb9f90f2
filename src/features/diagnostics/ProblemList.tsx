import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MASKED_AMOUNT, useAmountFormat } from '@/components/AmountFormat';
import { MAX_LISTED_PROBLEM_COUNT } from '@/engine/diagnostics/report';
import { maskProblemAmounts } from '@/model/parsing/maskProblemAmounts';
import { describeMismatch, getProblemLocation, type Problem } from '@/model/parsing/validation';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

/** Each problem as one selectable sentence: its path, what was expected and what was received. */
export function ProblemList({ problems }: { problems: Problem[] }): ReactElement {
  const colors = useColors();
  const { isMasked } = useAmountFormat();
  const listedProblems = problems
    .slice(0, MAX_LISTED_PROBLEM_COUNT)
    .map((problem) => (isMasked ? maskProblemAmounts(problem, MASKED_AMOUNT) : problem));

  return (
    <View style={[styles.list, { backgroundColor: colors.background }]}>
      {listedProblems.map((problem, index) => (
        <Text key={index} selectable variant="caption" tone="secondary">
          <Text variant="caption" weight="semibold">
            {getProblemLocation(problem)}
          </Text>
          {`: ${describeMismatch(problem)}`}
        </Text>
      ))}
      {problems.length > listedProblems.length && (
        <Text variant="caption" tone="secondary">
          More are not listed.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: 12, paddingHorizontal: 12, paddingVertical: 10, gap: 8 },
});
