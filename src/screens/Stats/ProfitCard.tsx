import type Big from 'big.js';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Flex';
import {calculateFinances} from '../../domain/statsTotals';
import type {Finances} from '../../domain/statsTotals';
import type {EventView} from '../../types/eventView';
import {formatMoney} from '../../utils/formatMoney';
import {formatQuantity} from '../../utils/formatNumber';

export function ProfitCard({view}: {view: EventView}) {
  const finances = calculateFinances(view);
  const formatAmount = (amount: Big) =>
    formatMoney(amount, view.details.event.currency);
  const profitText = formatAmount(finances.profit);
  return (
    <Card style={styles.card}>
      <Column gap={2} style={styles.profit}>
        <AppText variant="small" color="textSecondary">
          Profit
        </AppText>
        <AppText
          variant="headline"
          color={getProfitColor(finances.profit)}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          aria-label={`Profit: ${profitText}`}>
          {profitText}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {describeBreakEven(finances)}
        </AppText>
      </Column>
      <Column gap={0} style={styles.amounts}>
        <AmountRow label="Revenue" text={formatAmount(finances.revenue)} />
        <AmountRow label="Cost" text={formatAmount(finances.cost)} />
      </Column>
    </Card>
  );
}

function AmountRow({label, text}: {label: string; text: string}) {
  return (
    <Row isSpread accessible aria-label={`${label}: ${text}`}>
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="smallBold" isTabular>
        {text}
      </AppText>
    </Row>
  );
}

function getProfitColor(profit: Big) {
  if (profit.eq(0)) {
    return 'text';
  }
  return profit.gt(0) ? 'success' : 'error';
}

function describeBreakEven({ticketCount, breakEvenCount}: Finances) {
  if (breakEvenCount === null) {
    return 'Free entry, so no ticket sales';
  }
  if (breakEvenCount === 0) {
    return `${formatQuantity(ticketCount, 'ticket')}, and no cost to cover`;
  }
  return ticketCount >= breakEvenCount
    ? `Broke even at ${formatQuantity(breakEvenCount, 'ticket')}`
    : `${formatQuantity(breakEvenCount - ticketCount, 'more ticket')} to break even`;
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end'},
  profit: {flexGrow: 100, maxWidth: '100%'},
  // Fills its line when a large figure wraps it below the profit.
  amounts: {flexGrow: 1},
});
