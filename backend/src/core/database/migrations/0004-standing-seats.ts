import { Migration } from '@mikro-orm/migrations';

export class Migration0004StandingSeats extends Migration {
  override up(): void {
    this.addSql('select 1');
  }
}
