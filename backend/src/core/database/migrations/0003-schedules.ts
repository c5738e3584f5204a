import { Migration } from '@mikro-orm/migrations';

export class Migration0003Schedules extends Migration {
  override up(): void {
    this.addSql('select 1');
  }
}
