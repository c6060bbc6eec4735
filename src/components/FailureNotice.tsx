import type {ReactElement} from 'react';
import {describeFailure} from '../utils/describeFailure';
import {Notice} from './Notice';

interface Props {
  title: string;
  /** Nothing shows without one. */
  error: unknown;
  describe?(error: unknown): string;
}

export function FailureNotice({
  title,
  error,
  describe = describeFailure,
}: Props): ReactElement | null {
  return error ? (
    <Notice
      tone="error"
      icon="alert-circle"
      title={title}
      text={describe(error)}
    />
  ) : null;
}
