import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Disc} from '../../components/Disc';
import {initialsOf} from '../../utils/wording';

export function Initials({name}: {name: string}): ReactElement {
  return (
    <Disc size={60}>
      <AppText variant="title" ink="accent" allowFontScaling={false}>
        {initialsOf(name)}
      </AppText>
    </Disc>
  );
}
