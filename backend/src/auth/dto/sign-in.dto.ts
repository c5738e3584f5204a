import { phoneField, signInCodeField } from '@carpool/common';
import { Parse } from '../../core/http/input.ts';

export class CodeRequestDto {
  @Parse(phoneField) phone!: string;
}

export class CodeCheckDto extends CodeRequestDto {
  @Parse(signInCodeField) code!: string;
}
