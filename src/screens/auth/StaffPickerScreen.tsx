import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {QueueBanner} from '../../components/QueueBanner';
import {ScrollScreen} from '../../components/ScrollScreen';
import {TitleBar} from '../../components/TitleBar';
import {useCounter} from '../../context/PairingContext';
import {useObserved} from '../../hooks/useObserved';
import type {StackProps} from '../../navigation/routes';
import {PAGE_PADDING} from '../../theme/metrics';
import {branchName, joinDetails} from '../../utils/wording';
import {StaffTile} from './StaffTile';

export function StaffPickerScreen({
  navigation,
}: StackProps<'StaffPicker'>): ReactElement {
  const {business, device, branches, staff} = useObserved(
    useCounter().directory,
  ).current;
  return (
    <>
      <TitleBar
        title={business.name}
        subtitle={joinDetails(
          branchName(branches, device.branchId),
          device.name,
        )}
      />
      <ScrollScreen>
        <QueueBanner />
        <AppText role="heading" variant="title" style={styles.question}>
          Who is at the counter?
        </AppText>
        <View style={styles.grid}>
          {staff.map(member => (
            <StaffTile
              key={member.id}
              member={member}
              onPress={() =>
                navigation.navigate('PinPad', {staffId: member.id})
              }
            />
          ))}
        </View>
      </ScrollScreen>
    </>
  );
}

const styles = StyleSheet.create({
  question: {marginTop: 6, marginHorizontal: 4},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: PAGE_PADDING,
  },
});
