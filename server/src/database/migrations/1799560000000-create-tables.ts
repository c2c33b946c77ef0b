import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateTables1799560000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "accounts" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "token_hash" bytea NOT NULL,
        "used_bytes" bigint NOT NULL DEFAULT '0',
        "created_at" timestamptz NOT NULL DEFAULT now(),
        CONSTRAINT "accounts_pkey" PRIMARY KEY ("id"),
        CONSTRAINT "accounts_token_hash_key" UNIQUE ("token_hash")
      )
    `);
    await queryRunner.query(`
      CREATE TABLE "objects" (
        "account_id" uuid NOT NULL,
        "key" text COLLATE "C" NOT NULL,
        "size" integer NOT NULL,
        "content" bytea NOT NULL,
        CONSTRAINT "objects_pkey" PRIMARY KEY ("account_id", "key"),
        CONSTRAINT "objects_account_id_fkey" FOREIGN KEY ("account_id")
          REFERENCES "accounts" ("id") ON DELETE CASCADE
      )
    `);
    // Ciphertext does not compress, so PostgreSQL need not try.
    await queryRunner.query(
      'ALTER TABLE "objects" ALTER COLUMN "content" SET STORAGE EXTERNAL',
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE "objects"');
    await queryRunner.query('DROP TABLE "accounts"');
  }
}
