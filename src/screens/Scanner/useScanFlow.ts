import {useState} from 'react';
import type {ResultTone} from '../../components/checkIn/popupContext';
import {useCheckInFlow} from '../../components/checkIn/useCheckInFlow';
import {ScanFilter} from '../../domain/scanFilter';
import type {EventView} from '../../types/eventView';

/** The check-in flow, fed by camera frames. */
export function useScanFlow(view: EventView) {
  const [filter] = useState(() => new ScanFilter());
  const [resultTone, setResultTone] = useState<ResultTone | null>(null);
  const {result, popup, submitCode} = useCheckInFlow(view, {
    isOverCamera: true,
    onToneChange: setResultTone,
    onCheckIn({qr_code}) {
      if (qr_code) {
        filter.handleCheckIn(qr_code, Date.now());
      }
    },
  });

  function handleCodeScanned(code: string) {
    filter.handleFrame(code.trim(), Date.now(), submitCode);
  }

  return {result, resultTone, popup, handleCodeScanned};
}
