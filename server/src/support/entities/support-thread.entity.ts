import { Column, Entity, PrimaryGeneratedColumn, VirtualColumn } from 'typeorm';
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

  @Column('text', { nullable: true })
  idempotencyKey!: string | null;

  /** The `sentAt` of the newest message. */
  @Column('timestamptz')
  updatedAt!: Date;

  /** The `sentAt` of the newest message that the user has read. */
  @Column('timestamptz', { nullable: true })
  readUntil!: Date | null;

  @VirtualColumn('integer', {
    query: thread => `SELECT number FROM orders WHERE id = ${thread}.order_id`,
  })
  orderNumber!: number | null;

  @VirtualColumn('integer', {
    query: thread => `
      SELECT count(*)::integer FROM support_messages
      WHERE thread_id = ${thread}.id AND sender = 'agent'
        AND sent_at > coalesce(${thread}.read_until, '-infinity')`,
  })
  unreadCount!: number;
}
