// Column decorators that let an entity be the plain record that the rules use.
import { type Instant, toIso } from '@carpool/common';
import { type EntityName, Type } from '@mikro-orm/core';
import { ManyToOne, Property } from '@mikro-orm/decorators/legacy';

export class InstantType extends Type<Instant | null, string | null> {
  override convertToDatabaseValue(value: Instant | null): string | null {
    return typeof value === 'number' ? toIso(value) : value;
  }

  override convertToJSValue(value: string | null): Instant | null {
    return value === null ? null : new Date(value).getTime();
  }

  override getColumnType(): string {
    return 'timestamptz';
  }
}

/** Epoch milliseconds, stored as `timestamptz`. */
export function InstantColumn({ nullable = false } = {}): PropertyDecorator {
  return Property({ type: InstantType, nullable }) as PropertyDecorator;
}

interface ReferenceOptions {
  nullable?: boolean;
  primary?: boolean;
  deleteRule?: 'cascade' | 'set null';
}

/** A foreign key held as a plain id, such as `driverId`. */
export function ReferenceColumn(
  target: () => EntityName,
  options: ReferenceOptions = {},
): PropertyDecorator {
  return (prototype, name) => {
    const fieldName = String(name).replace(/[A-Z]/g, '_$&').toLowerCase();
    const decorate = ManyToOne(target, {
      mapToPk: true,
      fieldName,
      ...options,
    });
    (decorate as PropertyDecorator)(prototype, name);
  };
}
