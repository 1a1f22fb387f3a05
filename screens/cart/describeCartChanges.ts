import type { TFunction } from 'i18next';
import { formatMoney } from '../../i18n/formatter';
import type { CartChange } from '../../utils/cart';

function describeChange(t: TFunction, change: CartChange): string {
  const { title } = change;
  switch (change.type) {
    case 'qty':
      return t('cart.changes.qty', { title, qty: change.qty });
    case 'price':
      return t('cart.changes.price', {
        title,
        price: formatMoney(change.priceKzt),
        previousPrice: formatMoney(change.previousPriceKzt),
      });
    default:
      return t(`cart.changes.${change.type}`, { title });
  }
}

function getHeadline(t: TFunction, latestChange: CartChange | undefined): string {
  switch (latestChange?.type) {
    case 'soldOut':
      return t('errors.NOT_ENOUGH_STOCK', { count: 0 });
    case 'qty':
      return t('errors.NOT_ENOUGH_STOCK', { count: latestChange.qty });
    case 'price':
      return t('cart.changes.priceTitle');
    default:
      return t('cart.changes.title');
  }
}

export function describeCartChanges(
  t: TFunction,
  changes: CartChange[],
): { title: string; message: string } {
  return {
    title: getHeadline(t, changes.at(-1)),
    message: changes.map(change => describeChange(t, change)).join('\n'),
  };
}
