import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Cover, CoverScrim} from '../../components/Cover';
import {Column, Row} from '../../components/Flex';
import {Icon} from '../../components/Icon';
import {COVER_PALETTES} from '../../constants/colors';
import {RADII, SPACING} from '../../constants/layout';

const BACKGROUND_COLOR = COVER_PALETTES[0].start;
const BENEFITS = [
  'No limit on guests',
  'Your whole team gets it',
  'No subscription',
];

export function FullPlanCard({
  subtitle,
  children,
}: PropsWithChildren<{subtitle: string}>) {
  return (
    <View style={styles.card}>
      <Cover style={styles.artwork}>
        <CoverScrim color={BACKGROUND_COLOR} topOpacity={0} bottomOpacity={1} />
      </Cover>
      <Column gap={10} style={styles.content}>
        <Column gap={2}>
          <AppText variant="headline" color="onCover" role="heading">
            Full plan
          </AppText>
          <AppText color="onCover">{subtitle}</AppText>
        </Column>
        {BENEFITS.map(benefit => (
          <Row key={benefit}>
            <Icon icon={CircleCheck} color="primary" />
            <AppText variant="smallBold" color="onCover">
              {benefit}
            </AppText>
          </Row>
        ))}
        {children ? <Column style={styles.actions}>{children}</Column> : null}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.cover,
    overflow: 'hidden',
    backgroundColor: BACKGROUND_COLOR,
  },
  artwork: {position: 'absolute', width: '100%', height: 200},
  content: {padding: SPACING.gutter, paddingTop: 104},
  actions: {marginTop: 10},
});
