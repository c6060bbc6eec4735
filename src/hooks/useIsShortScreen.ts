import {useWindowDimensions} from 'react-native';

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < 700;
}
