import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {BareScreen} from '../components/BareScreen';
import {EmptyState} from '../components/EmptyState';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  return (
    <BareScreen>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="Something went wrong"
        text="Stamps that were saved are safe, and are still being sent."
        action={{
          title: 'Start again',
          icon: 'refresh',
          onPress: resetErrorBoundary,
        }}
      />
    </BareScreen>
  );
}
