import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { GatewayPaymentStatus } from '../../ports/payment-gateway.ts';

export const PAYMENT_ID_FORMAT = /^[\w-]{1,64}$/;

/** One payment link. A link expires sooner than a reservation, so an order can have several. */
@Entity('payments')
export class PaymentEntity {
  /** Assigned by the gateway. */
  @PrimaryColumn('text')
  id!: string;

  @Column('uuid')
  orderId!: string;

  @Column('integer')
  attemptNumber!: number;

  @Column('integer')
  amountKzt!: number;

  @Column('text')
  url!: string;

  @Column('text')
  status!: GatewayPaymentStatus;

  @Column('integer')
  pollIntervalMs!: number;

  @Column('integer')
  confirmationTimeoutMs!: number;

  @Column('timestamptz')
  createdAt!: Date;

  /** The deadline to open the link and, once it is opened, the deadline to confirm. */
  @Column('timestamptz')
  expiresAt!: Date;

  /** Null once the payment is resolved: paid, failed or abandoned. */
  @Column('timestamptz', { nullable: true })
  nextPollAt!: Date | null;

  @Column('timestamptz', { nullable: true })
  lastCallbackAt!: Date | null;
}
