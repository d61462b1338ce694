import type {Tier} from '../../types/entities';

export function describePayment({is_paying}: Pick<Tier, 'is_paying'>) {
  return is_paying ? 'Paying' : 'Free entry';
}
