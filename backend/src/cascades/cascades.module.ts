import { Module } from '@nestjs/common';
import { AccountCascadesModule } from './accounts/account-cascades.module.ts';
import { CommuteCascadesModule } from './commutes/commute-cascades.module.ts';
import { RelationshipCascadesModule } from './relationships/relationship-cascades.module.ts';

/** Actions that span features, each in one transaction. */
@Module({
  imports: [
    CommuteCascadesModule,
    RelationshipCascadesModule,
    AccountCascadesModule,
  ],
})
export class CascadesModule {}
