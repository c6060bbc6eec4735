import {roleAllows} from '@countermark/contract';
import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {Row} from '../../components/Row';
import {useCounter} from '../../context/PairingContext';
import {useStaff} from '../../context/StaffContext';
import {useBusinessTime} from '../../hooks/useBusinessTime';
import type {QueueRow} from '../../services/queue/queueReport';
import {describeEvent, joinDetails} from '../../utils/wording';
import {explainProblem} from './explainProblem';

function useCustomerName(serial: string | undefined): string | undefined {
  const {cards} = useCounter();
  const [name, setName] = useState<string>();
  useEffect(() => {
    if (serial !== undefined) {
      void cards.cachedName(serial).then(setName);
    }
  }, [cards, serial]);
  return name;
}

interface Props {
  row: QueueRow;
  onOpenCard(serial: string): void;
  onRemove(row: QueueRow): void;
}

export function QueueRowItem({row, onOpenCard, onRemove}: Props): ReactElement {
  const {role} = useStaff();
  const timeOf = useBusinessTime();
  const {record, state} = row;
  const serial = record?.event.cardSerial;
  const customer = useCustomerName(serial) ?? serial;
  const title = record
    ? joinDetails(customer, describeEvent(record.event))
    : 'Unreadable stamp';
  const detail =
    record &&
    joinDetails(
      record.staffName,
      timeOf(record.event.occurredAt),
      state === 'sending' && 'Sending',
    );
  const problem = explainProblem(row);

  if (problem === undefined) {
    return (
      <Row icon="clock-outline" tone="warning" title={title} detail={detail} />
    );
  }
  const wasAnswered = state === 'rejected';
  return (
    <Row icon="alert-circle" tone="error" title={title} detail={detail}>
      <AppText variant="caption" ink="error">
        {problem}
      </AppText>
      <View style={styles.actions}>
        {serial !== undefined && (
          <ActionButton
            look="secondary"
            title="Open card"
            onPress={() => onOpenCard(serial)}
          />
        )}
        {roleAllows(role, wasAnswered ? 'manager' : 'owner') && (
          <ActionButton
            look="secondary"
            title={wasAnswered ? 'Dismiss' : 'Discard'}
            onPress={() => onRemove(row)}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8},
});
