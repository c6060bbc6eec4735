import {countCodePoints} from '@countermark/contract';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import type {CardView} from '../../../services/cards/cardView';
import {joinDetails, serialEnding} from '../../../utils/wording';

const LONGEST_LARGE_NAME = 18;

export function CardHeading({
  view: {serial, details},
}: {
  view: CardView;
}): ReactElement {
  const name = details?.customerFirstName ?? 'Unknown card';
  const isLong = countCodePoints(name) > LONGEST_LARGE_NAME;
  return (
    <View>
      <AppText role="heading" variant={isLong ? 'title' : 'display'} centered>
        {name}
      </AppText>
      <AppText ink="muted" centered>
        {details
          ? joinDetails(details.program.name, serialEnding(serial))
          : serial}
      </AppText>
    </View>
  );
}
