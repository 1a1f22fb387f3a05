import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('payments')
export class PaymentEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  orderId!: string;

  @Column('text')
  gatewayPaymentId!: string;

  @Column('integer')
  amountKzt!: number;

  @Column('timestamptz')
  createdAt!: Date;
}
