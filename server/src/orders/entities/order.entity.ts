import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type {
  CancellationCause,
  OrderItem,
  OrderLocation,
  OrderStatus,
} from '../../../../shared/contract/orders.ts';

@Entity('orders')
export class OrderEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('integer', { generated: 'identity' })
  number!: number;

  /** Null after the buyer's account is erased. */
  @Column('uuid', { nullable: true })
  buyerId!: string | null;

  @Column('uuid')
  locationId!: string;

  @Column('jsonb')
  locationSnapshot!: OrderLocation;

  @Column('jsonb')
  items!: OrderItem[];

  @Column('integer')
  subtotalKzt!: number;

  @Column('integer')
  feeKzt!: number;

  @Column('integer')
  totalKzt!: number;

  @Column('text')
  status!: OrderStatus;

  @Column('boolean')
  refundPending!: boolean;

  @Column('text', { nullable: true })
  pickupCode!: string | null;

  /** Id of the first payment that succeeded. */
  @Column('text', { nullable: true })
  paymentRef!: string | null;

  @Column('timestamptz')
  pickupStart!: Date;

  @Column('timestamptz')
  pickupEnd!: Date;

  @Column('integer')
  utcOffsetMinutes!: number;

  @Column('text', { nullable: true })
  cancellationCause!: CancellationCause | null;

  @Column('text', { nullable: true })
  cancellationReason!: string | null;

  @Column('timestamptz')
  reservedUntil!: Date;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('timestamptz', { nullable: true })
  paidAt!: Date | null;

  @Column('timestamptz', { nullable: true })
  collectedAt!: Date | null;

  @Column('timestamptz', { nullable: true })
  cancelledAt!: Date | null;

  @Column('timestamptz', { nullable: true })
  refundedAt!: Date | null;

  /** When the order was collected or became a no-show. A later refund does not clear it. */
  @Column('timestamptz', { nullable: true })
  earnedAt!: Date | null;

  /** SHA-256 of the buyer id and the `Idempotency-Key` of the request that created the order. */
  @Column('bytea', { nullable: true })
  idempotencyHash!: Buffer | null;

  /** `Idempotency-Key` of the code check that collected the order. */
  @Column('text', { nullable: true })
  codeCheckKey!: string | null;
}
