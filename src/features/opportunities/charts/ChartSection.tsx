import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card, Separator } from '../../../ui/Card';
import { ErrorState } from '../../../ui/EmptyState';
import { Section } from '../../../ui/Section';
import { MARGIN } from '../../../ui/theme/metrics';

interface ChartSectionProps {
  title: string;
  query: { isLoading: boolean; error: unknown; retry(): void };
  children: ReactNode;
}

/** A titled card. While `query` loads, its content keeps its size but is hidden. */
export function ChartSection({ title, query, children }: ChartSectionProps) {
  return (
    <Section title={title}>
      <Card>
        {query.error ? (
          <ErrorState onRetry={query.retry} />
        ) : (
          <View aria-hidden={query.isLoading} style={query.isLoading && styles.hidden}>
            {children}
          </View>
        )}
      </Card>
    </Section>
  );
}

/** The padded top of a `ChartSection`. Rows may follow it. */
export function ChartBody({ children }: { children: ReactNode }) {
  return (
    <View style={styles.body}>
      {children}
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 }, body: { padding: MARGIN, gap: 12 } });
