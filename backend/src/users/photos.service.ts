import { refuse, refuseField } from '@carpool/common';
import { EntityManager } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import sharp from 'sharp';
import { Database } from '../core/database/database.ts';
import { newId } from '../core/ids.ts';
import { PhotoEntity } from './photo.entity.ts';
import { UserEntity } from './user.entity.ts';
import { UsersService } from './users.service.ts';

const SIDE_PX = 320;

// Only the decoders that phone photos need ever see an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map(
    (kind) => `VipsForeignLoad${kind}Buffer`,
  ),
});

/** sharp writes no metadata unless asked, so the EXIF position is dropped. */
async function toAvatar(upload: Buffer | undefined): Promise<Buffer> {
  try {
    return await sharp(upload ?? Buffer.alloc(0), { autoOrient: true })
      .resize(SIDE_PX, SIDE_PX)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    return refuseField('photo', 'not_a_photo');
  }
}

@Injectable()
export class PhotosService {
  constructor(
    private readonly em: EntityManager,
    private readonly db: Database,
    private readonly users: UsersService,
  ) {}

  async replace(userId: string, upload: Buffer | undefined): Promise<void> {
    const photo = { id: newId(), userId, jpeg: await toAvatar(upload) };
    await this.db.transact(async () => {
      await this.remove(userId);
      await this.em.insert(PhotoEntity, photo);
      await this.em.nativeUpdate(UserEntity, userId, { photoId: photo.id });
    });
  }

  remove(userId: string): Promise<void> {
    return this.db.transact(async () => {
      await this.users.lock([userId]);
      await this.em.nativeDelete(PhotoEntity, { userId });
      await this.em.nativeUpdate(UserEntity, userId, { photoId: null });
    });
  }

  async read(id: string): Promise<Buffer> {
    const photo =
      (await this.em.findOne(PhotoEntity, id)) ?? refuse('not_found');
    return Buffer.from(photo.jpeg);
  }
}
