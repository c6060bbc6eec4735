import type {ReactElement} from 'react';
import {Row, type RowProps} from './Row';

const ICONS = {
  checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline'},
  radio: {on: 'radiobox-marked', off: 'radiobox-blank'},
} as const;

type Props = Omit<RowProps, 'icon' | 'tone' | 'choice'> &
  NonNullable<RowProps['choice']>;

export function ChoiceRow({role, checked, ...row}: Props): ReactElement {
  return (
    <Row
      {...row}
      icon={ICONS[role][checked ? 'on' : 'off']}
      tone={checked ? 'accent' : 'muted'}
      choice={{role, checked}}
    />
  );
}
