import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('refunds')
export class RefundEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  paymentId!: string;

  @Column('timestamptz')
  createdAt!: Date;
}
