import {
  typedAudienceFilterSchema,
  type AudienceFilter,
} from '@countermark/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, type ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FormField} from '../../components/FormField';
import {Glyph} from '../../components/Glyph';
import {Panel} from '../../components/Panel';
import {Tappable} from '../../components/Tappable';
import {usePalette} from '../../context/AppearanceContext';
import {useCounter} from '../../context/PairingContext';
import {CONTROL_RADIUS} from '../../theme/metrics';

const TYPING_PAUSE_MS = 250;
const STAMP_FIELD = {inputMode: 'numeric', placeholder: 'Any'} as const;

const filterSchema = typedAudienceFilterSchema.refine(
  ({minStamps = 0, maxStamps = Infinity}) => minStamps <= maxStamps,
  {path: ['maxStamps'], error: 'This is below “Stamps from”.'},
);

/** Reports the filter once typing pauses, or null while it is not valid. */
export function AudienceFilters({
  onChange,
}: {
  onChange(filter: AudienceFilter | null): void;
}): ReactElement {
  const {directory, clock} = useCounter();
  const {accentTint, mutedTint} = usePalette();
  const {control, setValue, handleSubmit} = useForm({
    resolver: zodResolver(filterSchema),
    shouldFocusError: false,
  });
  const {programId, maxToReward, minStamps, maxStamps} = useWatch({control});

  useEffect(
    () =>
      clock.after(
        TYPING_PAUSE_MS,
        handleSubmit(
          filter => onChange(filter),
          () => onChange(null),
        ),
      ),
    [
      programId,
      maxToReward,
      minStamps,
      maxStamps,
      clock,
      handleSubmit,
      onChange,
    ],
  );

  const programs = [
    {id: undefined, name: 'All cards'},
    ...directory.current.programs,
  ];
  return (
    <Panel>
      <View role="radiogroup" aria-label="Card" style={styles.programs}>
        {programs.map(({id, name}) => {
          const isChosen = id === programId;
          return (
            <Tappable
              key={id ?? 'all'}
              role="radio"
              aria-checked={isChosen}
              onPress={() => setValue('programId', id)}
              style={[
                styles.program,
                {backgroundColor: isChosen ? accentTint : mutedTint},
              ]}>
              {isChosen && <Glyph name="check" size={18} />}
              <AppText
                variant="caption"
                ink={isChosen ? 'accent' : 'text'}
                style={styles.programName}>
                {name}
              </AppText>
            </Tappable>
          );
        })}
      </View>
      <FormField
        control={control}
        name="maxToReward"
        label="Stamps to reward, at most"
        {...STAMP_FIELD}
      />
      <View style={styles.range}>
        <View style={styles.bound}>
          <FormField
            control={control}
            name="minStamps"
            label="Stamps from"
            {...STAMP_FIELD}
          />
        </View>
        <View style={styles.bound}>
          <FormField
            control={control}
            name="maxStamps"
            label="Stamps up to"
            {...STAMP_FIELD}
          />
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  programs: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  program: {
    flexDirection: 'row',
    gap: 4,
    maxWidth: '100%',
    paddingVertical: 4,
    paddingHorizontal: 12,
    borderRadius: CONTROL_RADIUS,
  },
  programName: {flexShrink: 1},
  range: {flexDirection: 'row', gap: 12},
  bound: {flex: 1},
});
