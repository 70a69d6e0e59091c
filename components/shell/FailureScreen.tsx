import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyDrawing } from '../drawings/EmptyDrawing';
import { EmptyView } from '../ui/EmptyView';
import { ScreenContainer } from '../ui/ScreenContainer';

interface FailureScreenProps {
  title: string;
  onRetry: () => void;
  children?: ReactNode;
}

export function FailureScreen({ title, onRetry, children }: FailureScreenProps): ReactElement {
  return (
    <ScreenContainer>
      <View style={styles.centered}>
        <View>
          <EmptyView
            drawing={<EmptyDrawing name="error" />}
            title={title}
            message="Photos and reports that are waiting to send are safe on this phone."
            action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
          />
        </View>
        {children}
      </View>
    </ScreenContainer>
  );
}

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return <FailureScreen title="Something went wrong" onRetry={retry} />;
}

const styles = StyleSheet.create({
  centered: { flex: 1, justifyContent: 'center' },
});
