import { Column, Entity, JoinColumn, ManyToOne, PrimaryColumn } from 'typeorm';
import { StoredObject } from './stored-object.entity';

@Entity('object_chunks')
export class ObjectChunk {
  @PrimaryColumn('bigint', {
    name: 'object_id',
    primaryKeyConstraintName: 'object_chunks_pkey',
  })
  objectId: number;

  /** The position of the chunk's first byte in its object. */
  @PrimaryColumn('integer', {
    name: 'byte_offset',
    primaryKeyConstraintName: 'object_chunks_pkey',
  })
  byteOffset: number;

  /** Ciphertext, which only the account's phones can read. */
  @Column('bytea')
  content: Buffer;

  @ManyToOne(() => StoredObject, { onDelete: 'CASCADE' })
  @JoinColumn({
    name: 'object_id',
    foreignKeyConstraintName: 'object_chunks_object_id_fkey',
  })
  object: StoredObject;
}
