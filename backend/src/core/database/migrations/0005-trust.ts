import { Migration } from '@mikro-orm/migrations';

export class Migration0005Trust extends Migration {
  override up(): void {
    this.addSql('select 1');
  }
}
