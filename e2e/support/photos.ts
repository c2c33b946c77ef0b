import sharp from 'sharp';

/** A JPEG as `chooseFiles` takes it. `takenAt` is as EXIF writes it: `1958:07:21 14:30:00`. */
export async function buildPhotoFile({ takenAt }: { takenAt?: string } = {}) {
  const buffer = await sharp({
    create: { width: 800, height: 600, channels: 3, background: '#7A9E9F' },
  })
    .withExif({ IFD2: takenAt ? { DateTimeOriginal: takenAt } : {} })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}
