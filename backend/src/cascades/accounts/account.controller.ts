import { presentUser, type User } from '@carpool/common';
import {
  Body,
  Controller,
  Delete,
  Get,
  Header,
  HttpCode,
  Patch,
  Post,
} from '@nestjs/common';
import {
  BeforeProfile,
  type Caller,
  CallerId,
  CurrentCaller,
} from '../../core/http/access.ts';
import { ProfileDto, ProfilePatchDto } from '../../users/dto/profile.dto.ts';
import { UsersService } from '../../users/users.service.ts';
import { ClosuresService } from './closures.service.ts';
import { Exporter } from './exporter.ts';
import { ProfilesService } from './profiles.service.ts';

@Controller('me')
export class AccountController {
  constructor(
    private readonly users: UsersService,
    private readonly profiles: ProfilesService,
    private readonly closures: ClosuresService,
    private readonly exporter: Exporter,
  ) {}

  /** Saves the profile, which creates the user. */
  @BeforeProfile()
  @Post()
  async create(
    @CurrentCaller() caller: Caller,
    @Body() profile: ProfileDto,
  ): Promise<User> {
    return presentUser(await this.profiles.create(caller, profile));
  }

  /** Your profile. */
  @Get()
  async read(@CallerId() userId: string): Promise<User> {
    return presentUser(await this.users.get(userId));
  }

  /** Changes the given parts of your profile. */
  @Patch()
  async update(
    @CallerId() userId: string,
    @Body() patch: ProfilePatchDto,
  ): Promise<User> {
    return presentUser(await this.profiles.update(userId, patch));
  }

  /** Your data, as one JSON document. */
  @Get('export')
  @Header('Cache-Control', 'no-store')
  export(@CallerId() userId: string): Promise<Record<string, unknown>> {
    return this.exporter.everythingOf(userId);
  }

  /** Deletes your account and cancels your coming rides. An active trip bars it. */
  @Delete()
  @HttpCode(204)
  delete(@CallerId() userId: string): Promise<void> {
    return this.closures.delete(userId);
  }
}
