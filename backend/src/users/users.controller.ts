import { presentUser, type User } from '@carpool/common';
import { Body, Controller, Get, Patch, Post } from '@nestjs/common';
import {
  BeforeProfile,
  type Caller,
  CallerId,
  CurrentCaller,
} from '../core/http/access.ts';
import { ProfileDto, ProfilePatchDto } from './dto/profile.dto.ts';
import { UsersService } from './users.service.ts';

@Controller('me')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  /** Saves the profile, which creates the user. */
  @BeforeProfile()
  @Post()
  async create(
    @CurrentCaller() caller: Caller,
    @Body() profile: ProfileDto,
  ): Promise<User> {
    return presentUser(await this.users.create(caller.phone, profile));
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
    return presentUser(await this.users.update(userId, patch));
  }
}
