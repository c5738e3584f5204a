// Search parses its query directly: class-validator took a tenth of its time.
import {
  dateTimeField,
  flagField,
  LIMITS,
  parseFields,
  pointFields,
  SEARCH_WINDOW,
  type SearchInput,
  searchWindowField,
} from '@carpool/common';
import { applyDecorators, createParamDecorator } from '@nestjs/common';
import { ApiQuery } from '@nestjs/swagger';
import type { Request } from 'express';
import { type PageDto, pageFields } from '../../core/http/page.dto.ts';

export type SearchDto = SearchInput & { window: number } & PageDto;

const REQUIRED = {
  fromLat: pointFields.lat,
  fromLng: pointFields.lng,
  toLat: pointFields.lat,
  toLng: pointFields.lng,
  date: dateTimeField,
};
const FIELDS = {
  ...REQUIRED,
  window: searchWindowField,
  circlesOnly: flagField,
  ...pageFields,
};
const DEFAULTS = { window: SEARCH_WINDOW.default, limit: LIMITS.defaultPage };

const isRequired = (name: string): boolean => name in REQUIRED;

export const SearchQuery = createParamDecorator((_, context) => {
  const { query } = context.switchToHttp().getRequest<Request>();
  return { ...DEFAULTS, ...parseFields(FIELDS, query, isRequired) };
});

export function ApiSearchQuery(): MethodDecorator {
  return applyDecorators(
    ...Object.entries(FIELDS).map(([name, { schema }]) =>
      ApiQuery({ name, schema, required: isRequired(name) }),
    ),
  );
}
