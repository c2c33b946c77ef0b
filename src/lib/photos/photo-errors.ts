import { UserFacingError } from '@/domain/errors';

export class NotAnImageError extends UserFacingError {
  constructor(path: string) {
    super(
      `path ${path} is not a decodable image`,
      'That file isn’t a picture Heartwood can open. Choose a JPEG, PNG or HEIC photo.',
    );
  }
}

export class PhotoTooLargeError extends UserFacingError {
  constructor(size: number, maxMegabytes: number) {
    super(
      `photo size ${size} exceeds ${maxMegabytes} MB`,
      `That photo is larger than ${maxMegabytes} MB. Choose a smaller copy.`,
    );
  }
}
