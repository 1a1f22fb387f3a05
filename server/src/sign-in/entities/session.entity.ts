import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('sessions')
export class SessionEntity {
  @PrimaryColumn('bytea')
  tokenHash!: Buffer;

  @Column('uuid')
  userId!: string;

  @Column('timestamptz')
  createdAt!: Date;

  /** The idle timeout counts from this time, or from `createdAt` while it is null. */
  @Column('timestamptz', { nullable: true })
  renewedAt!: Date | null;
}
