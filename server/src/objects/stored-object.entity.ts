import {
  Column,
  CreateDateColumn,
  Entity,
  JoinColumn,
  ManyToOne,
  PrimaryGeneratedColumn,
  Unique,
} from 'typeorm';
import { Account } from '../accounts/account.entity';

@Entity('objects')
@Unique('objects_account_id_key_key', ['accountId', 'key'])
export class StoredObject {
  @PrimaryGeneratedColumn('identity', {
    type: 'bigint',
    primaryKeyConstraintName: 'objects_pkey',
  })
  id: number;

  @Column('uuid', { name: 'account_id' })
  accountId: string;

  /**
   * Null until the upload is complete, so no request can see a partial object.
   * Sorted by byte, so that the unique index serves prefix listings.
   */
  @Column({ type: 'text', collation: 'C', nullable: true })
  key: string | null;

  @Column('integer', { default: 0 })
  size: number;

  @CreateDateColumn({ name: 'created_at', type: 'timestamptz' })
  createdAt: Date;

  @ManyToOne(() => Account, { onDelete: 'CASCADE' })
  @JoinColumn({
    name: 'account_id',
    foreignKeyConstraintName: 'objects_account_id_fkey',
  })
  account: Account;
}
