import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {showToast} from '../../../components/Toasts';
import {useCounter} from '../../../context/PairingContext';
import {usePlatform} from '../../../context/PlatformContext';
import {useAction, type Action} from '../../../hooks/useAction';
import type {StackNavigation} from '../../../navigation/routes';
import type {
  EventDraft,
  EventIntent,
} from '../../../services/queue/EventIntent';
import {describeSaveFailure, describeSaved} from './saveWording';

type Change = Omit<EventDraft, 'cardSerial'>;

/** Saves this visit's one event and, once it is on disk, confirms it and returns to the Scanner. */
export function useSaveEvent(serial: string): Action<[Change]> {
  const counter = useCounter();
  const platform = usePlatform();
  const navigation = useNavigation<StackNavigation>();
  const intent = useRef<EventIntent>(undefined);

  useFocusEffect(
    useCallback(
      () => () => {
        void intent.current?.end();
        intent.current = undefined;
      },
      [],
    ),
  );

  return useAction(async (change: Change) => {
    // A second tap can land while the screen slides away.
    if (!navigation.isFocused()) {
      return;
    }
    intent.current ??= counter.beginIntent();
    const event = await intent.current
      .save({...change, cardSerial: serial})
      .catch((error: unknown) => {
        platform.playHaptic('refused');
        if (!navigation.isFocused()) {
          showToast('error', {
            title: 'Not saved',
            text: describeSaveFailure(error),
          });
        }
        throw error;
      });
    platform.playHaptic('saved');
    showToast('success', describeSaved(event, counter.cards.view(serial)));
    if (navigation.isFocused()) {
      navigation.popTo('Tabs', {screen: 'Scan', params: {lastSerial: serial}});
    }
  });
}
