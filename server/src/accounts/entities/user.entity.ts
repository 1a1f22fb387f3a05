import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { Role } from '../../../../shared/contract/accounts.ts';
import type { Language } from '../../../../shared/contract/common.ts';

@Entity('users')
export class UserEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  authId!: string;

  @Column('text')
  phone!: string;

  @Column('text')
  role!: Role;

  @Column('text')
  language!: Language;

  @Column('text', { nullable: true })
  cityId!: string | null;

  @Column('text', { nullable: true })
  pushToken!: string | null;

  @Column('boolean')
  notifyOnPayment!: boolean;

  @Column('boolean')
  notifyBeforePickup!: boolean;

  @Column('boolean')
  notifyOnRefund!: boolean;

  @Column('boolean')
  notifyOnStaffOrders!: boolean;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('timestamptz', { nullable: true })
  deletionRequestedAt!: Date | null;
}
