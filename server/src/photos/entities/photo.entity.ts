import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { PhotoPurpose } from '../../../../shared/contract/photos.ts';

@Entity('photos')
export class PhotoEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  ownerUserId!: string;

  @Column('text')
  purpose!: PhotoPurpose;

  @Column('bytea', { select: false })
  cardImage!: Buffer;

  @Column('bytea', { select: false })
  fullImage!: Buffer;

  @Column('timestamptz')
  createdAt!: Date;

  /** From this time on, the clean-up job deletes the photo if nothing references it. */
  @Column('timestamptz')
  usageCheckAt!: Date;
}
