import {NetworkError} from '@countermark/contract';
import type {ReactElement} from 'react';
import {describeFailure} from '../utils/describeFailure';
import {EmptyState} from './EmptyState';
import {Spinner} from './Spinner';

interface Props {
  /** What is being loaded, as in "Could not load messages". */
  subject: string;
  error: unknown;
  onRetry(): void;
}

/** Stands in for content that has not arrived: a spinner, or why not with a way to try again. */
export function LoadState({subject, error, onRetry}: Props): ReactElement {
  if (!error) {
    return <Spinner label={`Loading ${subject}`} />;
  }
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      title={isOffline ? 'No connection' : `Could not load ${subject}`}
      text={describeFailure(error)}
      action={{title: 'Retry', icon: 'refresh', onPress: onRetry}}
    />
  );
}
