import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('reviews')
export class ReviewEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  orderId!: string;

  @Column('uuid')
  locationId!: string;

  /** Null once the review is anonymized. */
  @Column('uuid', { nullable: true })
  buyerId!: string | null;

  @Column('integer')
  stars!: number;

  @Column('text', { nullable: true })
  text!: string | null;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('timestamptz', { nullable: true })
  editedAt!: Date | null;
}
