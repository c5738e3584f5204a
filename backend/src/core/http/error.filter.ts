import { LIMITS, problem, type ProblemCode, Refusal } from '@carpool/common';
import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  Logger,
} from '@nestjs/common';
import type { Response } from 'express';
import { isOutage } from '../database/connection.ts';

const CODE_BY_STATUS: Record<number, ProblemCode> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  429: 'too_many_requests',
};

/** Gives every error the shape `{message, code, fields?}`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const { status, body } = this.toRefusal(error);
    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) response.destroy();
    else response.status(status).json(body);
  }

  private toRefusal(error: unknown): Refusal {
    if (error instanceof Refusal) return error;
    // Nest's and Express's own errors both carry a status.
    const { status = 500, limit = LIMITS.photoBytes } = error as {
      status?: number;
      limit?: number;
    };
    if (status === 413) {
      const size =
        limit < 2 ** 20 ? `${limit / 2 ** 10} kB` : `${limit / 2 ** 20} MB`;
      return new Refusal(problem('too_large', { limit: size }));
    }
    if (status < 500) {
      return new Refusal(
        problem(CODE_BY_STATUS[status] ?? 'malformed_request'),
      );
    }
    this.logger.error(error);
    return new Refusal(
      problem(isOutage(error) ? 'service_unavailable' : 'server_error'),
    );
  }
}
