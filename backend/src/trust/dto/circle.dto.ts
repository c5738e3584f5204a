import { circleFields } from '@carpool/common';
import { Parse } from '../../core/http/input.ts';

export class CircleDto {
  @Parse(circleFields.name) name!: string;
}

export class InviteCodeDto {
  @Parse(circleFields.inviteCode) inviteCode!: string;
}
