import {useNavigation} from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {useDeferredValue, useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import type {TextInput} from 'react-native';
import {useCheckInFlow} from '../../components/checkIn/useCheckInFlow';
import {EventGate} from '../../components/EventGate';
import {Column} from '../../components/Flex';
import {SearchField} from '../../components/forms/SearchField';
import {IconButton} from '../../components/IconButton';
import {ModalBackground} from '../../components/ModalBackground';
import {QuickAddSheet} from '../../components/quickAdd/QuickAddSheet';
import {ScreenFrame} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SyncBanner} from '../../components/sync/SyncBanner';
import {showToast} from '../../components/Toast';
import {READABLE_WIDTH, SPACING} from '../../constants/layout';
import {useServices} from '../../context/services';
import {findInviteCode} from '../../domain/checkIn';
import {hasPermission} from '../../domain/permissions';
import type {ScreenProps} from '../../navigation/routes';
import type {EventView} from '../../types/eventView';
import {SearchResults} from './SearchResults';

const TITLE = 'Search guests';

export function SearchScreen({route}: ScreenProps<'Search'>) {
  return (
    <EventGate eventId={route.params.eventId} title={TITLE}>
      {view => <Search view={view} />}
    </EventGate>
  );
}

function Search({view}: {view: EventView}) {
  const navigation = useNavigation();
  const {haptics} = useServices();
  const {event, membership} = view.details;
  const flow = useCheckInFlow(view);
  const inputRef = useRef<TextInput>(null);
  const shouldRefocusRef = useRef(false);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  const isPopupOpen = flow.result !== null;

  // A keyboard-type scanner needs the field to have focus for its next code.
  useEffect(() => {
    if (!isPopupOpen && shouldRefocusRef.current) {
      shouldRefocusRef.current = false;
      if (navigation.isFocused()) {
        inputRef.current?.focus();
      }
    }
  }, [isPopupOpen, navigation]);

  function submitCode(code: string) {
    shouldRefocusRef.current = true;
    setQuery('');
    // Unlike the camera, a keyboard-type scanner does not repeat a refused code.
    if (!flow.submitCode(code)) {
      haptics.playFeedback('error');
      showToast({
        tone: 'warning',
        title: 'Finish with this guest first',
        detail: 'Then scan the next code again.',
      });
    }
  }

  /** `text` comes from the event, because a scanner types faster than React renders. */
  function submitQuery(text: string) {
    const code = findInviteCode(view, text);
    if (code) {
      submitCode(code);
    } else if (text.trim() !== '') {
      inputRef.current?.blur();
    }
  }

  return (
    <ScreenFrame>
      <ModalBackground isCovered={isPopupOpen}>
        <ScreenHeader
          title={TITLE}
          action={
            hasPermission(membership.role, 'check_in') && (
              <IconButton
                icon={ScanLine}
                label="Scan"
                onPress={() =>
                  navigation.navigate(
                    'Scanner',
                    {eventId: event.id},
                    {pop: true},
                  )
                }
              />
            )
          }
        />
        <Column style={styles.controls}>
          <SearchField
            ref={inputRef}
            label="Name or invite code"
            autoFocus
            submitBehavior="submit"
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={({nativeEvent}) => submitQuery(nativeEvent.text)}
          />
          <SyncBanner view={view} />
        </Column>
        <SearchResults
          view={view}
          flow={flow}
          query={deferredQuery}
          onQuickAdd={() => setIsQuickAddOpen(true)}
        />
      </ModalBackground>
      {isQuickAddOpen && (
        <QuickAddSheet
          view={view}
          initialText={deferredQuery}
          onClose={() => setIsQuickAddOpen(false)}
        />
      )}
      {flow.popup}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...READABLE_WIDTH,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: 4,
  },
});
