import type {Role, StaffMember} from '@countermark/contract';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Tag} from '../../components/Tag';
import {Tappable} from '../../components/Tappable';
import {usePalette} from '../../context/AppearanceContext';
import {useLockoutCountdown} from '../../hooks/useLockoutCountdown';
import {CARD_RADIUS} from '../../theme/metrics';
import {Initials} from './Initials';

const ROLE_NAMES: Record<Role, string> = {
  staff: 'Staff',
  manager: 'Manager',
  owner: 'Owner',
};

interface Props {
  member: StaffMember;
  onPress(): void;
}

export function StaffTile({member, onPress}: Props): ReactElement {
  const {surface, divider} = usePalette();
  const countdown = useLockoutCountdown(member.id);
  return (
    <Tappable
      onPress={onPress}
      style={[styles.tile, {backgroundColor: surface, borderColor: divider}]}>
      <Initials name={member.displayName} />
      <AppText variant="strong" centered style={styles.name}>
        {member.displayName}
      </AppText>
      {countdown ? (
        <Tag tone="error" icon="lock" label={`Locked ${countdown}`} />
      ) : (
        <AppText variant="caption" ink="muted">
          {ROLE_NAMES[member.role]}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '48.3%',
    justifyContent: 'flex-start',
    gap: 4,
    paddingVertical: 16,
    paddingHorizontal: 8,
    borderRadius: CARD_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
  },
  name: {marginTop: 6},
});
