import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('support_messages')
export class SupportMessageEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  threadId!: string;

  @Column('text')
  sender!: 'user' | 'agent';

  @Column('text')
  text!: string;

  @Column('text', { nullable: true })
  photoUrl!: string | null;

  @Column('text', { nullable: true })
  idempotencyKey!: string | null;

  @Column('timestamptz')
  sentAt!: Date;
}
