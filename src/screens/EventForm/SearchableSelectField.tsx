import {FlashList} from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {Keyboard, Modal, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {AppText} from '../../components/AppText';
import {CardSegment} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Row} from '../../components/Flex';
import {PickerField} from '../../components/forms/PickerField';
import {SearchField} from '../../components/forms/SearchField';
import {IconButton} from '../../components/IconButton';
import {ScreenFrame} from '../../components/Screen';
import {useHeaderStyle} from '../../components/ScreenHeader';
import {OptionRow} from '../../components/sheets/OptionSheet';
import {CONTENT_STYLE} from '../../constants/layout';
import {useBottomPadding} from '../../hooks/useBottomPadding';
import {filterOptions} from './pickerOptions';
import type {PickerOption} from './pickerOptions';

interface SearchableSelectFieldProps {
  label: string;
  searchLabel: string;
  /** What to try when nothing matches. */
  searchAdvice: string;
  selected: PickerOption;
  /** Called when the picker opens. */
  listOptions(): PickerOption[];
  onChange(value: string): void;
}

/** Picks one of hundreds of options, in a full-screen list with a search field. */
export function SearchableSelectField(props: SearchableSelectFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const isMotionReduced = useReducedMotion();
  const closePicker = () => setIsOpen(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <PickerField
        label={props.label}
        valueLabel={props.selected.label}
        detail={props.selected.detail}
        onPress={openPicker}
      />
      <Modal
        visible={isOpen}
        animationType={isMotionReduced ? 'none' : 'slide'}
        onRequestClose={closePicker}>
        <OptionSearch {...props} onClose={closePicker} />
      </Modal>
    </>
  );
}

function OptionSearch({
  label,
  searchLabel,
  searchAdvice,
  selected,
  listOptions,
  onChange,
  onClose,
}: SearchableSelectFieldProps & {onClose(): void}) {
  const headerStyle = useHeaderStyle();
  const paddingBottom = useBottomPadding();
  const [query, setQuery] = useState('');
  const [options] = useState(() => [
    selected,
    ...listOptions().filter(option => option.value !== selected.value),
  ]);
  const matches = filterOptions(options, query);

  function selectOption(option: PickerOption) {
    onClose();
    onChange(option.value);
  }

  return (
    <ScreenFrame>
      <Row isSpread style={headerStyle}>
        <AppText variant="title" role="heading">
          {label}
        </AppText>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </Row>
      <View style={styles.content}>
        <SearchField
          label={searchLabel}
          autoFocus
          value={query}
          onChangeText={setQuery}
        />
        <FlashList
          // Each query's matches start at the top.
          key={query}
          data={matches}
          keyExtractor={option => option.value}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{paddingBottom}}
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title="No match"
              message={searchAdvice}
            />
          }
          renderItem={({item, index}) => (
            <CardSegment
              isFirst={index === 0}
              isLast={index === matches.length - 1}>
              <OptionRow
                option={item}
                isSelected={item.value === selected.value}
                onPress={() => selectOption(item)}
              />
            </CardSegment>
          )}
        />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {...CONTENT_STYLE, flex: 1, paddingBottom: 0},
});
