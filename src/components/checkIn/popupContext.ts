import {createRequiredContext} from '../../context/createRequiredContext';
import type {CheckInOptions} from '../../sync/types';
import type {EventView} from '../../types/eventView';

export type ResultTone = 'success' | 'warning' | 'error';

export interface PopupContext {
  view: EventView;
  isOverCamera: boolean;
  /** Whether a tap meant for other content may be under way. */
  needsTapGuard: boolean;
  onCheckIn(options: CheckInOptions): void;
  onClose(): void;
  /** Receives the tone of the displayed result, and `null` when it unmounts. */
  onToneChange?(tone: ResultTone | null): void;
}

export const [PopupProvider, usePopup] =
  createRequiredContext<PopupContext>('CheckInPopup');
