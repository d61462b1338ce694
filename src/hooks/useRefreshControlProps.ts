import type {RefreshControlProps} from 'react-native';
import {useAppTheme} from '../constants/theme';
import {useAsyncAction} from './useAsyncAction';

/** The props of a `RefreshControl` that spins until `refresh` settles. */
export function useRefreshControlProps(
  refresh: (() => Promise<unknown>) | undefined,
): RefreshControlProps {
  const {colors} = useAppTheme();
  const [onRefresh, refreshing] = useAsyncAction(refresh);
  return {
    refreshing,
    onRefresh,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
