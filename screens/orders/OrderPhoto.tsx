import type { ReactElement } from 'react';
import Photo from '../../components/Photo';
import type { Order } from '../../shared/contract/orders';

export default function OrderPhoto({ order }: { order: Order }): ReactElement {
  const [firstItem] = order.items;
  return (
    <Photo
      url={firstItem?.photoUrl}
      category={firstItem?.contentsCategory ?? order.location.category}
      className="h-14 w-14 rounded-field"
    />
  );
}
