import {countCodePoints} from '@countermark/contract';
import {Input} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {StyleSheet, View, type TextInputProps} from 'react-native';
import {usePalette} from '../context/AppearanceContext';
import {AppText} from './AppText';
import {Glyph} from './Glyph';
import {Tappable} from './Tappable';

interface Props<Typed extends FieldValues, Parsed> extends TextInputProps {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
  label: string;
  /** Makes it a box for sentences, with a count against this limit. */
  proseLimit?: number;
}

export function FormField<Typed extends FieldValues, Parsed>({
  control,
  name,
  label,
  proseLimit,
  secureTextEntry,
  onChangeText,
  ...input
}: Props<Typed, Parsed>): ReactElement {
  const {field, fieldState} = useController({control, name});
  const [isRevealed, setIsRevealed] = useState(false);
  const {error} = usePalette();
  const text: string = field.value ?? '';
  const length = countCodePoints(text.trim());
  const isProse = proseLimit !== undefined;
  return (
    <View>
      <Input
        ref={field.ref}
        label={label}
        aria-label={label}
        value={text}
        onChangeText={typed => {
          field.onChange(typed);
          onChangeText?.(typed);
        }}
        onBlur={field.onBlur}
        errorMessage={fieldState.error?.message}
        errorProps={{'aria-live': 'polite'}}
        inputContainerStyle={[fieldState.invalid && {borderColor: error}]}
        inputStyle={[isProse && styles.prose]}
        multiline={isProse}
        autoCorrect={isProse}
        autoCapitalize={isProse ? 'sentences' : 'none'}
        secureTextEntry={secureTextEntry && !isRevealed}
        rightIconContainerStyle={styles.reveal}
        rightIcon={
          secureTextEntry && (
            <Tappable
              aria-label={
                isRevealed ? 'Hide what is typed' : 'Show what is typed'
              }
              onPress={() => setIsRevealed(!isRevealed)}>
              <Glyph name={isRevealed ? 'eye-off' : 'eye'} ink="muted" />
            </Tappable>
          )
        }
        {...input}
      />
      {isProse && (
        <AppText
          variant="caption"
          ink={length > proseLimit ? 'error' : 'muted'}
          style={styles.length}>
          {length} of {proseLimit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prose: {minHeight: 104, paddingVertical: 12, textAlignVertical: 'top'},
  reveal: {height: 'auto', marginVertical: 0, paddingRight: 0},
  length: {alignSelf: 'flex-end', marginTop: 4},
});
