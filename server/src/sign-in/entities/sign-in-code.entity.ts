import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('sign_in_codes')
export class SignInCodeEntity {
  @PrimaryGeneratedColumn('identity', { type: 'bigint', generatedIdentity: 'ALWAYS' })
  id!: string;

  @Column('text')
  phone!: string;

  @Column('bytea')
  codeHash!: Buffer;

  /** An `unsent` code counts toward the rate limits but does not replace the previous code. */
  @Column('text')
  status!: 'unsent' | 'sent' | 'used';

  @Column('integer')
  attemptCount!: number;

  @Column('timestamptz')
  createdAt!: Date;
}
