import {MAX_RECIPIENTS, TOO_MANY_RECIPIENTS} from '@countermark/contract';
import type {ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {ActionButton} from '../../components/ActionButton';
import {ChoiceRow} from '../../components/ChoiceRow';
import {Notice} from '../../components/Notice';
import {ScreenFrame} from '../../components/ScreenFrame';
import type {StackProps} from '../../navigation/routes';
import {
  EVERYONE,
  NOBODY,
  countSelected,
  isSelected,
  toRecipients,
} from '../../services/messages/selection';
import {LIST_WINDOW, PAGE_PADDING} from '../../theme/metrics';
import {countOf, formatNumber} from '../../utils/wording';
import {AudienceFilters} from './AudienceFilters';
import {AudienceRow} from './AudienceRow';
import {PagedListFooter} from './PagedListFooter';
import {useAudience} from './useAudience';

export function MessageAudienceScreen({
  navigation,
}: StackProps<'MessageAudience'>): ReactElement {
  const {list, filter, selection, setFilter, setSelection, toggleCard} =
    useAudience();
  const total = list.loaded?.total ?? 0;
  const count = countSelected(selection, total);
  const isTooMany = count > MAX_RECIPIENTS;

  return (
    <ScreenFrame
      footer={
        <>
          {isTooMany && (
            <Notice
              tone="error"
              icon="alert-circle"
              text={TOO_MANY_RECIPIENTS}
            />
          )}
          <ActionButton
            large
            icon="pencil"
            title={
              count > 0
                ? `Write to ${countOf(count, 'customer')}`
                : 'Pick customers first'
            }
            disabled={count === 0 || isTooMany}
            onPress={() =>
              filter &&
              navigation.navigate('MessageCompose', {
                recipients: toRecipients(selection, filter),
                count,
              })
            }
          />
        </>
      }>
      <FlatList
        data={list.loaded?.items}
        keyExtractor={member => member.cardId}
        renderItem={({item}) => (
          <AudienceRow
            member={item}
            checked={isSelected(selection, item.cardId)}
            onToggle={toggleCard}
          />
        )}
        windowSize={LIST_WINDOW}
        onEndReached={list.loadMore}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <>
            <View style={styles.filters}>
              <AudienceFilters onChange={setFilter} />
            </View>
            {total > 0 && (
              <ChoiceRow
                role="checkbox"
                title="Select all"
                detail={`${formatNumber(count)} of ${countOf(
                  total,
                  'customer',
                )} selected`}
                checked={count === total}
                onPress={() =>
                  setSelection(count === total ? NOBODY : EVERYONE)
                }
              />
            )}
          </>
        }
        ListFooterComponent={
          <PagedListFooter
            list={list}
            subject="customers"
            empty={{
              icon: 'account-search',
              title: 'No customers match',
              text: 'Try wider filters.',
            }}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({filters: {padding: PAGE_PADDING}});
