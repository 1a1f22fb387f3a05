import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('refunds')
export class RefundEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
  paymentId!: string;

  @Column('uuid')
  orderId!: string;

  @Column('integer')
  amountKzt!: number;

  @Column('integer')
  attemptCount!: number;

  @Column('text', { nullable: true })
  lastError!: string | null;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('timestamptz')
  nextAttemptAt!: Date;

  /** Null while the refund is owed. */
  @Column('timestamptz', { nullable: true })
  completedAt!: Date | null;
}
