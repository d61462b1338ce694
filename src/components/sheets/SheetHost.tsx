import {useEffect, useId} from 'react';
import type {PropsWithChildren} from 'react';
import {Portal} from 'react-native-paper';
import {create} from 'zustand';
import {ModalBackground} from '../ModalBackground';

/** The topmost sheet is last. */
const useSheetStore = create<{openIds: string[]}>(() => ({openIds: []}));

/** Sheets render into this host, above `children`. */
export function SheetHost({children}: PropsWithChildren) {
  const isCovered = useSheetStore(({openIds}) => openIds.length > 0);
  return (
    <Portal.Host>
      <ModalBackground isCovered={isCovered}>{children}</ModalBackground>
    </Portal.Host>
  );
}

/** Holds one open sheet. Screen readers reach only the topmost. */
export function SheetLayer({children}: PropsWithChildren) {
  const id = useId();
  const isCovered = useSheetStore(({openIds}) =>
    openIds.slice(0, -1).includes(id),
  );
  useEffect(() => {
    useSheetStore.setState(({openIds}) => ({openIds: [...openIds, id]}));
    return () =>
      useSheetStore.setState(({openIds}) => ({
        openIds: openIds.filter(openId => openId !== id),
      }));
  }, [id]);
  return <ModalBackground isCovered={isCovered}>{children}</ModalBackground>;
}
