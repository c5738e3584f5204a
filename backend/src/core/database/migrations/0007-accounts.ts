import { Migration } from '@mikro-orm/migrations';

export class Migration0007Accounts extends Migration {
  override up(): void {
    this.addSql('select 1');
  }
}
