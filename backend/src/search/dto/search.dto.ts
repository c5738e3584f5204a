import {
  dateTimeField,
  SEARCH_WINDOW,
  type SearchInput,
  searchWindowField,
} from '@carpool/common';
import { IntersectionType } from '@nestjs/swagger';
import { Parse } from '../../core/http/input.ts';
import { PageDto } from '../../core/http/page.dto.ts';
import { RouteEndsDto } from '../../core/http/point.dto.ts';

export class SearchDto
  extends IntersectionType(RouteEndsDto, PageDto)
  implements SearchInput
{
  /** The wanted departure with its time; Cairo time unless it has an offset. */
  @Parse(dateTimeField) date!: string;

  /** Minutes either side. */
  @Parse(searchWindowField, { optional: true })
  window: number = SEARCH_WINDOW.default;
}
