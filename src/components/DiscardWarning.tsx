import type {ReactElement} from 'react';
import {countOf} from '../utils/wording';
import {Notice} from './Notice';

export function DiscardWarning({
  count,
  text,
}: {
  count: number;
  text: string;
}): ReactElement {
  return (
    <Notice
      tone="error"
      icon="delete-alert"
      title={`${countOf(count, 'stamp')} will be lost`}
      text={text}
    />
  );
}
