import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

/**
 * Fills its parent, and hides `children` from screen readers while a dialog or
 * a sheet covers them. `accessibilityViewIsModal` does not suffice: it exists
 * only on iOS, and hides only siblings, which a portal's content does not have.
 */
export function ModalBackground({
  isCovered,
  children,
}: PropsWithChildren<{isCovered: boolean}>) {
  return (
    <View
      // A view that stops being flattened reparents its children, which lose focus.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, pointerEvents: 'box-none'},
});
