import {
  type Gender,
  type Language,
  profileFields,
  type ProfileInput,
  type Theme,
} from '@carpool/common';
import { PartialType } from '@nestjs/swagger';
import { Parse } from '../../core/http/input.ts';

export class ProfileDto implements ProfileInput {
  @Parse(profileFields.displayName) displayName!: string;
  @Parse(profileFields.gender) gender!: Gender;
  @Parse(profileFields.language) language!: Language;
  @Parse(profileFields.theme, { optional: true }) theme?: Theme;
  @Parse(profileFields.sharePhone, { optional: true }) sharePhone?: boolean;
  @Parse(profileFields.circlesOnly, { optional: true }) circlesOnly?: boolean;
}

export class ProfilePatchDto extends PartialType(ProfileDto) {}
