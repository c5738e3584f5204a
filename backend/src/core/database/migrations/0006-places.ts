import { Migration } from '@mikro-orm/migrations';

export class Migration0006Places extends Migration {
  override up(): void {
    this.addSql('select 1');
  }
}
