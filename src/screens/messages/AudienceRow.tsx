import {formatProgress, type AudienceMember} from '@countermark/contract';
import {memo, type ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {ChoiceRow} from '../../components/ChoiceRow';
import {useBusinessTime} from '../../hooks/useBusinessTime';
import {joinDetails, serialEnding} from '../../utils/wording';

interface Props {
  member: AudienceMember;
  checked: boolean;
  onToggle(cardId: string): void;
}

export const AudienceRow = memo(
  ({member, checked, onToggle}: Props): ReactElement => {
    const timeOf = useBusinessTime();
    const obstacle = member.hasPass
      ? member.nextEligibleAt &&
        `Next eligible ${timeOf(member.nextEligibleAt)}`
      : 'No pass in a wallet, so cannot be messaged';
    return (
      <ChoiceRow
        role="checkbox"
        checked={checked}
        greyed={obstacle !== null}
        title={member.customerFirstName}
        detail={joinDetails(
          formatProgress(member.stampCount, member.stampsRequired),
          serialEnding(member.serial),
        )}
        onPress={() => onToggle(member.cardId)}>
        {obstacle !== null && (
          <AppText variant="caption" ink="warning">
            {obstacle}
          </AppText>
        )}
      </ChoiceRow>
    );
  },
);
