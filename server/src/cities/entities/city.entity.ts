import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { Language } from '../../../../shared/contract/common.ts';

@Entity('cities')
export class CityEntity {
  @PrimaryColumn('text')
  id!: string;

  @Column('jsonb')
  names!: Record<Language, string>;

  @Column('text', { array: true })
  aliases!: string[];

  @Column('double precision')
  lat!: number;

  @Column('double precision')
  lon!: number;

  /** IANA time zone name. */
  @Column('text')
  timezone!: string;

  @Column('boolean')
  active!: boolean;

  @Column('integer')
  sortOrder!: number;
}
