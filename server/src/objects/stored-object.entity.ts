import { Column, Entity, JoinColumn, ManyToOne, PrimaryColumn } from 'typeorm';
import { Account } from '../accounts/account.entity';

@Entity('objects')
export class StoredObject {
  @PrimaryColumn('uuid', {
    name: 'account_id',
    primaryKeyConstraintName: 'objects_pkey',
  })
  accountId: string;

  /** Sorted by byte, so that the primary key serves prefix listings. */
  @PrimaryColumn('text', {
    collation: 'C',
    primaryKeyConstraintName: 'objects_pkey',
  })
  key: string;

  @Column('integer')
  size: number;

  /** Ciphertext, which only the account's phones can read. */
  @Column('bytea')
  content: Buffer;

  @ManyToOne(() => Account, { onDelete: 'CASCADE' })
  @JoinColumn({
    name: 'account_id',
    foreignKeyConstraintName: 'objects_account_id_fkey',
  })
  account: Account;
}
