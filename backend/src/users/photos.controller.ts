import { LIMITS, presentUser, type User } from '@carpool/common';
import {
  Controller,
  Delete,
  Get,
  Put,
  Req,
  Res,
  StreamableFile,
  UseInterceptors,
} from '@nestjs/common';
import { AnyFilesInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { Response } from 'express';
import { CallerId } from '../core/http/access.ts';
import { IdParam } from '../core/http/input.ts';
import { PhotosService } from './photos.service.ts';
import { UsersService } from './users.service.ts';

const UPLOAD_LIMITS = { fileSize: LIMITS.photoBytes, files: 1, fields: 0 };

@Controller()
export class PhotosController {
  constructor(
    private readonly photos: PhotosService,
    private readonly users: UsersService,
  ) {}

  /** Sets your photo: JPEG, PNG or WebP, up to 15 MB. It is resized and stripped of EXIF. */
  @Put('me/photo')
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      properties: { photo: { type: 'string', format: 'binary' } },
    },
  })
  @UseInterceptors(AnyFilesInterceptor({ limits: UPLOAD_LIMITS }))
  async replace(
    @CallerId() userId: string,
    @Req() request: { files?: { buffer: Buffer }[] },
  ): Promise<User> {
    await this.photos.replace(userId, request.files?.[0]?.buffer);
    return presentUser(await this.users.get(userId));
  }

  /** Removes your photo. */
  @Delete('me/photo')
  async remove(@CallerId() userId: string): Promise<User> {
    await this.photos.remove(userId);
    return presentUser(await this.users.get(userId));
  }

  /** The image behind a `photoUrl`. */
  @Get('photos/:id')
  async read(
    @IdParam() id: string,
    @Res({ passthrough: true }) response: Response,
  ): Promise<StreamableFile> {
    const jpeg = await this.photos.read(id);
    response
      .set('Cache-Control', 'private, max-age=86400')
      .vary('Authorization');
    return new StreamableFile(jpeg, { type: 'image/jpeg' });
  }
}
