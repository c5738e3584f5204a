import { Migration } from '@mikro-orm/migrations';

export class Migration0002SignIn extends Migration {
  override up(): void {
    this.addSql('select 1');
  }
}
