import { LIMITS, refuse } from '@carpool/common';
import express, { type RequestHandler } from 'express';

const MAX_DEPTH = 8;

function isDeeperThan(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return (
    depth === 0 ||
    Object.values(value).some((child) => isDeeperThan(child, depth - 1))
  );
}

/** Parses a JSON object of bounded size and depth, and turns away what no route could take. */
export function jsonBody(): RequestHandler[] {
  return [
    express.json({ limit: LIMITS.bodyBytes }),
    ({ body, path }, _, next) => {
      // class-validator passes an array unchecked, and recurses without limit.
      if (Array.isArray(body) || isDeeperThan(body, MAX_DEPTH)) {
        refuse('malformed_request');
      }
      if (path.includes('%00')) refuse('malformed_request');
      next();
    },
  ];
}
