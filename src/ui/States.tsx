import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { usePalette } from './theme';
import type { PressHandler } from './usePress';

export function LoadingState() {
  const { t } = useLingui();
  const palette = usePalette();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t`Loading`} size="large" color={palette.action} />
    </View>
  );
}

interface EmptyProps {
  picture?: ReactNode;
  title: string;
  /** What to do next. */
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ picture, title, message, action }: EmptyProps) {
  return (
    <View style={styles.state}>
      {picture}
      <Text variant="heading" centred>
        {title}
      </Text>
      <Text colour="inkSoft" centred>
        {message}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button kind="secondary" {...action} />
        </View>
      )}
    </View>
  );
}

export function ErrorState({ message, onRetry }: { message?: string; onRetry: PressHandler }) {
  const { t } = useLingui();
  return (
    <EmptyState
      title={t`Something went wrong`}
      message={message ?? t`Nothing has been lost. Please try again.`}
      action={{ label: t`Try again`, onPress: onRetry }}
    />
  );
}

interface LoadedProps<Value> {
  query:
    | { status: 'loading'; value?: undefined }
    | { status: 'error'; value?: undefined; retry: () => void }
    | { status: 'ready'; value: Value };
  children: (value: Value) => ReactNode;
}

/** Shows a query's loading and error states, and its value once there is one. */
export function Loaded<Value>({ query, children }: LoadedProps<Value>) {
  if (query.status === 'loading') return <LoadingState />;
  if (query.status === 'error') return <ErrorState onRetry={query.retry} />;
  return children(query.value);
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 16 },
  action: { marginTop: 8, maxWidth: '100%' },
});
