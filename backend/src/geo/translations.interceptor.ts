import { TRANSLATIONS } from '@carpool/common';
import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import type { Request } from 'express';
import { mergeMap, type Observable } from 'rxjs';
import { GeoService } from './geo.service.ts';

/** Adds the translations of a reply's addresses beside them, for a caller who asks. */
@Injectable()
export class TranslationsInterceptor implements NestInterceptor {
  constructor(private readonly geo: GeoService) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const isWanted =
      context.getType() === 'http' &&
      context
        .switchToHttp()
        .getRequest<Request>()
        .get('Prefer')
        ?.includes(TRANSLATIONS);
    if (!isWanted) return next.handle();
    return next.handle().pipe(
      mergeMap(async (reply?: object) => {
        // Files and empty replies are not plain objects.
        if (reply?.constructor !== Object) return reply;
        const translations = (await this.geo.translator()).translationsIn(
          reply,
        );
        return translations
          ? { ...reply, [TRANSLATIONS]: translations }
          : reply;
      }),
    );
  }
}
