import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { SupportThreadStatus } from '../../../../shared/contract/support.ts';

@Entity('support_threads')
export class SupportThreadEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  userId!: string;

  @Column('uuid', { nullable: true })
  orderId!: string | null;

  @Column('text')
  status!: SupportThreadStatus;

  @Column('timestamptz')
  updatedAt!: Date;
}
