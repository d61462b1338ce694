import {useNavigation} from '@react-navigation/native';
import type {ComponentProps} from 'react';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

interface UnavailableScreenProps extends Omit<
  ComponentProps<typeof EmptyState>,
  'children'
> {
  screenTitle: string;
  backLabel?: string;
}

/** A screen whose subject is missing. Its only action is to go back. */
export function UnavailableScreen({
  screenTitle,
  backLabel = 'Go back',
  ...emptyStateProps
}: UnavailableScreenProps) {
  const navigation = useNavigation();
  return (
    <Screen title={screenTitle}>
      <EmptyState {...emptyStateProps}>
        <Button label={backLabel} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
