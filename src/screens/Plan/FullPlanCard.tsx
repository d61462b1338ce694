import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Cover, CoverScrim} from '../../components/Cover';
import {Column, Row} from '../../components/Flex';
import {Icon} from '../../components/Icon';
import {RADII, SPACING} from '../../constants/layout';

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
    <Cover style={styles.card}>
      <CoverScrim topOpacity={0.1} />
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
    </Cover>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADII.cover},
  content: {padding: SPACING.gutter, paddingTop: 104},
  actions: {marginTop: 10},
});
