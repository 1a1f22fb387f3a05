import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Counts the unknown pickup codes entered at a location in the period that ends at `resetsAt`. */
@Entity('code_check_limits')
export class CodeCheckLimitEntity {
  @PrimaryColumn('uuid')
  locationId!: string;

  @Column('integer')
  failureCount!: number;

  @Column('timestamptz')
  resetsAt!: Date;
}
