import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../constants/colors';
import {SIZES} from '../constants/layout';
import {AppText} from './AppText';
import {Column, Row} from './Flex';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  detail?: string;
  maxDetailLineCount?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
  /** Defaults to whether the row can be pressed. */
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleColor,
  detail,
  maxDetailLineCount,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
}: ListRowProps) {
  const content = (
    <Row style={[styles.row, detail ? styles.twoLines : null]}>
      {leading}
      <Column flex={1} gap={0}>
        <AppText variant="bodyBold" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {detail ? (
          <AppText
            variant="small"
            color="textSecondary"
            numberOfLines={maxDetailLineCount}>
            {detail}
          </AppText>
        ) : null}
      </Column>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: {minHeight: SIZES.button, paddingVertical: 8},
  twoLines: {minHeight: SIZES.row, paddingVertical: 12},
});
