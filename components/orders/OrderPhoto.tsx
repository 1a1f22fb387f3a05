import type { ReactElement } from 'react';
import type { Order } from '../../shared/contract/orders';
import Photo from '../Photo';

interface OrderPhotoProps {
  order: Order;
  /** Replaces the default size and radius. */
  className?: string;
}

export default function OrderPhoto({
  order,
  className = 'h-14 w-14 rounded-field',
}: OrderPhotoProps): ReactElement {
  const [firstItem] = order.items;
  return (
    <Photo
      url={firstItem?.photoUrl}
      category={firstItem?.contentsCategory ?? order.location.category}
      className={className}
    />
  );
}
